import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { homeQuery } from '../services/home';
import { registerDeviceToken } from '../services/notifications';
import { upcomingVisitsQuery } from '../services/visits';
import { toastTrouble } from '../utils/toast';
import { useDevice, useSession } from './useSession';

// A lock screen is public, so it says only what kind of news there is.
const NEWS = {
  appointment: 'There is news of a visit',
  payment: 'There is news of a payment',
  result: 'A result is ready',
  prescription: 'There is news of a prescription',
  slot: 'A slot opened',
  general: 'You have a message from the clinic',
};

export function useNotificationPermission() {
  return useQuery({ queryKey: ['notification permission'], queryFn: useDevice().push.permission });
}

export function useVisitReminders() {
  const { reminders } = useSession();
  const { data: visits } = useQuery(upcomingVisitsQuery);
  const { data: permission, refetch: recheckPermission } = useNotificationPermission();

  useEffect(() => {
    if (visits)
      reminders
        .follow(visits)
        .then(recheckPermission, () => toastTrouble('Reminders could not be set on this phone'));
  }, [visits, permission, reminders, recheckPermission]);
}

export function usePushMessages() {
  const {
    device: { push, notifier },
    queryClient,
  } = useSession();

  // As a query, it is tried again at each sync.
  useQuery({
    queryKey: ['device token'],
    async queryFn() {
      const token = await push.register();
      if (token) await registerDeviceToken(token);
      return token;
    },
  });

  useEffect(
    () =>
      push.onMessage(async ({ type }) => {
        queryClient.invalidateQueries({ queryKey: homeQuery.queryKey });
        if ((await push.permission()) === 'granted')
          await notifier.show({ title: 'Arnika', body: NEWS[type] ?? NEWS.general });
      }),
    [push, notifier, queryClient],
  );
}

export function useOpenTappedNotification(navigation) {
  const { notifier } = useDevice();
  useEffect(
    () =>
      notifier.onOpen((data) =>
        data?.visitId
          ? navigation.navigate('Visit', { id: data.visitId })
          : navigation.navigate('Inbox'),
      ),
    [notifier, navigation],
  );
}
