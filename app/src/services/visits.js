import { client, fetchWholeList } from './client';
import { kept } from './queries';

export const VISITS = ['visits'];

const visitsQuery = (scope) =>
  kept({ queryKey: [...VISITS, scope], queryFn: () => fetchWholeList('/appointments', { scope }) });

export const upcomingVisitsQuery = visitsQuery('upcoming');
export const pastVisitsQuery = visitsQuery('past');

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
