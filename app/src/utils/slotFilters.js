import { WEEKDAYS } from '../constants/wording';

const FILTERS = ['from', 'until', 'weekdays', 'doctorId', 'facilityId'];

export const hasFilters = (search) => FILTERS.some((filter) => search[filter]);

export const withoutFilters = ({ cityId, typeId, appointmentId }) => ({
  cityId,
  typeId,
  appointmentId: appointmentId ?? undefined,
});

/** The search that finds more slots like this one. */
export const searchLike = (slot) => ({
  cityId: slot.facility.cityId,
  typeId: slot.consultationTypeId,
});

export const searchToMove = (visit) => ({ ...searchLike(visit.slot), appointmentId: visit.id });

/** The search in a watch. Two that mean the same come out the same. */
export const searchOf = (watch) => ({
  ...withoutFilters(watch),
  ...Object.fromEntries(FILTERS.map((filter) => [filter, watch[filter] ?? undefined])),
});

export const isSameSearch = (one, other) =>
  JSON.stringify(searchOf(one)) === JSON.stringify(searchOf(other));

export function describeHours({ from, until }) {
  if (from && until) return `${from}–${until}`;
  return (from && `After ${from}`) || (until && `Before ${until}`);
}

export const describeWeekdays = ({ weekdays }) =>
  weekdays?.map((day) => WEEKDAYS[day - 1]).join(', ');
