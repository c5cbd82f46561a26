import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { releaseSlot, SLOTS } from '../services/slots';
import { bookVisit, moveVisit } from '../services/visits';
import { useDevice } from './useSession';
import { useHold } from './useSlots';
import { useVisitChange } from './useVisits';

/** The life of a held slot on the confirmation screen: booked, held again, lost or given back. */
export function useConfirmation({ search, slot, idempotencyKey }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { haptics } = useDevice();

  // A hold that cannot be released lapses by itself.
  useEffect(
    () => navigation.addListener('beforeRemove', () => releaseSlot(slot.id).catch(() => {})),
    [navigation, slot.id],
  );

  function searchAgainIfLost({ code }) {
    if (code !== 'slot_unavailable' && code !== 'price_changed') return;
    queryClient.removeQueries({ queryKey: SLOTS });
    navigation.popTo('EarliestSlot', { search, refusal: { code } });
  }

  const confirm = useVisitChange({
    mutationFn: (terms) =>
      search.appointmentId
        ? moveVisit({ id: search.appointmentId, slot })
        : bookVisit({ slot, idempotencyKey, ...terms }),
    onSuccess(visit) {
      haptics.confirm();
      const [tabs] = navigation.getState().routes;
      navigation.reset({ index: 1, routes: [tabs, { name: 'Ticket', params: { id: visit.id } }] });
    },
    onError: searchAgainIfLost,
  });

  return { confirm, holdAgain: useHold(search, { onRefused: searchAgainIfLost }) };
}
