import { SECOND } from '@arnika/rules/time';
import { client } from './client';

export const startPayment = (visitId) => client.post(`/appointments/${visitId}/payments`);

export const paymentQuery = (id) => ({
  queryKey: ['payment', id],
  queryFn: () => client.get(`/payments/${id}`),
  enabled: Boolean(id),
  refetchInterval: ({ state: { data } }) => (data?.status ?? 'pending') === 'pending' && 2 * SECOND,
  refetchIntervalInBackground: true,
});
