import { MINUTE } from '@arnika/rules/time';
import { client, itemsOf } from './client';
import { paged } from './queries';

// A search is `{cityId, typeId, appointmentId?}` with any of the filters.

export const SLOTS = ['slots'];

const fetchSearch = (path, search) =>
  client.get(path, { params: { ...search, weekdays: search.weekdays?.join() } });

const searchQuery = (path, pick) => (search) => ({
  queryKey: [...SLOTS, path, search],
  queryFn: () => fetchSearch(path, search).then(pick),
  gcTime: MINUTE,
});

export const typesQuery = searchQuery('/consultation-types', itemsOf);
export const earliestQuery = searchQuery('/slots/earliest', ({ slot }) => slot);
export const elsewhereQuery = searchQuery('/slots/elsewhere', itemsOf);
export const slotsOfDayQuery = searchQuery('/slots', itemsOf);
export const filterChoicesQuery = searchQuery('/slots/filters');

export const freeDaysQuery = (search) => ({
  ...paged([...SLOTS, 'days', search], (cursor) =>
    fetchSearch('/slots/days', { ...search, cursor, dayCount: 10 }),
  ),
  gcTime: MINUTE,
});

export const citiesQuery = {
  queryKey: ['cities'],
  queryFn: () => client.get('/cities').then(itemsOf),
  staleTime: 5 * MINUTE,
};

export const holdSlot = (slot, { cityId, typeId, appointmentId, ...filters }) =>
  client.post(`/slots/${slot.id}/hold`, { appointmentId, orNext: filters });

export const releaseSlot = (slotId) => client.delete(`/slots/${slotId}/hold`);
