import { client, itemsOf } from './client';
import { kept, paged } from './queries';

export const VISITS = ['visits'];

export const upcomingVisitsQuery = kept({
  queryKey: [...VISITS, 'upcoming'],
  queryFn: () =>
    client.get('/appointments', { params: { scope: 'upcoming', limit: 200 } }).then(itemsOf),
});

export const pastVisitsQuery = kept(
  paged([...VISITS, 'past'], (cursor) =>
    client.get('/appointments', { params: { scope: 'past', cursor } }),
  ),
);

export const visitQuery = (id) => ({
  queryKey: [...VISITS, id],
  queryFn: () => client.get(`/appointments/${id}`),
});

const asShown = ({ id, priceMinor, startAt, doctorId, facilityId }) => ({
  slotId: id,
  priceMinor,
  shown: { startAt, doctorId, facilityId },
});

export const bookVisit = ({ slot, idempotencyKey, ...terms }) =>
  client.post(
    '/appointments',
    { ...asShown(slot), ...terms },
    { headers: { 'Idempotency-Key': idempotencyKey } },
  );

export const moveVisit = ({ id, slot }) => client.patch(`/appointments/${id}`, asShown(slot));

export const cancelVisit = ({ id, reason }) =>
  client.post(`/appointments/${id}/cancel`, { reason });
