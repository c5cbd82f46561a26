import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { homeQuery } from '../services/home';
import { markNotificationRead, notificationsQuery } from '../services/notifications';
import { searchOf } from '../utils/slotFilters';
import { toastTrouble } from '../utils/toast';
import { useScreenPages } from './useScreenQuery';
import { useWatches } from './useWatches';

const SCREEN_OF_TYPE = {
  appointment: 'Visit',
  payment: 'Visit',
  result: 'Result',
  prescription: 'Prescription',
};

export const useNotifications = () => useScreenPages(notificationsQuery);

function useMarkNotificationRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationRead,
    onSuccess() {
      for (const { queryKey } of [notificationsQuery, homeQuery])
        queryClient.invalidateQueries({ queryKey });
    },
  }).mutate;
}

/** A patient who is looking at a record needs no reminder of it under the bell. */
export function useReadNotificationsOf(record) {
  const markRead = useMarkNotificationRead();
  const unreadId = useNotifications().data?.find(
    ({ targetId, readAt }) => targetId === record?.id && !readAt,
  )?.id;
  useEffect(() => {
    if (unreadId) markRead(unreadId);
  }, [unreadId, markRead]);
}

/** Marks a notification read, and opens what it is about. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();
  const { data: watches } = useWatches();

  function openWatch(id) {
    const watch = watches?.find((candidate) => candidate.id === id);
    if (watch)
      navigation.navigate('EarliestSlot', { search: searchOf(watch), announced: watch.announced });
    else toastTrouble('That slot watch has ended');
  }

  return ({ id, type, targetId, readAt }) => {
    if (!readAt) markRead(id);
    if (type === 'slot') openWatch(targetId);
    else if (targetId) navigation.navigate(SCREEN_OF_TYPE[type], { id: targetId });
  };
}
