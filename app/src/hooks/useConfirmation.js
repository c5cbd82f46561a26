import { dueOf } from '@arnika/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { releaseSlot, SLOTS } from '../services/slots';
import { bookVisit, moveVisit } from '../services/visits';
import { useDevice } from './useSession';
import { useHold } from './useSlots';
import { useVisitChange } from './useVisits';

function screensAfter({ payment, ...visit }) {
  const id = payment?.appointmentId ?? visit.id;
  const pay = { name: 'Pay', params: { visitId: id } };
  if (payment) return [{ name: 'Visit', params: { id } }, pay];

  const ticket = { name: 'Ticket', params: { id } };
  const paysNow = visit.status === 'booked' && !visit.payAtVisit && dueOf(visit) > 0;
  return paysNow ? [ticket, pay] : [ticket];
}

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
    onSuccess(answer) {
      if (!answer.payment) haptics.confirm();
      const [tabs] = navigation.getState().routes;
      const next = screensAfter(answer);
      navigation.reset({ index: next.length, routes: [tabs, ...next] });
    },
    onError: searchAgainIfLost,
  });

  return { confirm, holdAgain: useHold(search, { onRefused: searchAgainIfLost }) };
}
