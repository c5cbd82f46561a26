import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { paymentQuery, startPayment } from '../services/payments';
import { toastFailure } from '../utils/toast';
import { useAction } from './useAction';
import { useScreenQuery } from './useScreenQuery';
import { useDevice } from './useSession';
import { refreshVisits } from './useVisits';

/**
 * Follows a visit's payment to its outcome. With no `paymentId` it starts one and opens the sheet.
 * The id then goes into the route, so that coming back after the lock starts no other.
 */
export function usePayment({ visitId, paymentId }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { paymentSheet } = useDevice();
  const query = useScreenQuery(paymentQuery(paymentId));

  function openSheet({ sheetUrl }) {
    paymentSheet.open(sheetUrl).catch(toastFailure);
  }

  const start = useAction({
    mutationFn: () => startPayment(visitId),
    onSuccess(payment) {
      if (!navigation.isFocused()) return;
      queryClient.setQueryData(paymentQuery(payment.id).queryKey, payment);
      navigation.setParams({ paymentId: payment.id });
      openSheet(payment);
    },
    onSettled: () => refreshVisits(queryClient),
  });

  const startOnArrival = useEffectEvent(() => {
    if (!paymentId) start.run();
  });
  useEffect(() => startOnArrival(), []);

  const isOver = query.data?.sheetUrl === null;
  useEffect(() => {
    if (!isOver) return;
    paymentSheet.close();
    refreshVisits(queryClient);
  }, [isOver, query.data?.status, paymentSheet, queryClient]);

  return {
    query: paymentId ? query : { error: start.error, refetch: start.run },
    start,
    openSheet,
  };
}
