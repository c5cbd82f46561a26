import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { homeQuery } from '../services/home';
import { markNotificationRead, notificationsQuery } from '../services/notifications';
import { searchOf } from '../utils/slotFilters';
import { toastTrouble } from '../utils/toast';
import { useScreenPages } from './useScreenQuery';
import { useWatches } from './useWatches';

const SCREEN_OF_TYPE = { appointment: 'Visit', payment: 'Visit' };

export const useNotifications = () => useScreenPages(notificationsQuery);

/** Marks a notification read, and opens what it is about. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { data: watches } = useWatches();

  const markRead = useMutation({
    mutationFn: markNotificationRead,
    onSuccess() {
      for (const { queryKey } of [notificationsQuery, homeQuery])
        queryClient.invalidateQueries({ queryKey });
    },
  });

  function openWatch(id) {
    const watch = watches?.find((candidate) => candidate.id === id);
    if (watch)
      navigation.navigate('EarliestSlot', { search: searchOf(watch), hopedBefore: watch.before });
    else toastTrouble('That slot watch has ended');
  }

  return ({ id, type, targetId, readAt }) => {
    if (!readAt) markRead.mutate(id);
    if (type === 'slot') openWatch(targetId);
    else if (targetId) navigation.navigate(SCREEN_OF_TYPE[type], { id: targetId });
  };
}
