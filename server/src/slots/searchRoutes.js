import { z } from 'zod';
import { findOwnVisit } from '../booking/visits.js';
import { consultationTypeShape, doctorShape, facilityShape } from '../catalogue/shapes.js';
import { aDate, listOf, pickerOf } from '../http/answers.js';
import { date, id, optional } from '../http/fields.js';
import { limit, wholeList } from '../http/paging.js';
import { cityAndType, withFilters } from './filters.js';
import { findFilterChoices, findTypesOffered } from './offerings.js';
import {
  EARLIEST_IN_OTHER_CITIES,
  EARLIEST_OF_EACH_TYPE,
  EARLIEST_SLOT,
  FREE_DAYS,
  NEXT_FREE_DAYS,
  SLOTS_OF_DAY,
} from './search.js';
import { slotShape } from './shapes.js';

const searchRoute = ({ search, chooseSearch = () => search, present = wholeList, ...route }) => ({
  method: 'get',
  access: 'patient',
  isImpersonal: true,
  query: withFilters(cityAndType),
  errors: ['not_found'],
  ...route,
  async handle({ patientId, query }, { database, clock }) {
    if (query.appointmentId) await findOwnVisit({ database }, patientId, query.appointmentId);
    const values = { ...query, patientId, now: clock.now() };
    return present(await database.run(chooseSearch(query), values), query);
  },
});

const presentType = pickerOf(consultationTypeShape);

export const slotSearchRoutes = [
  searchRoute({
    path: '/slots/earliest',
    summary: 'Find the earliest free slot',
    search: EARLIEST_SLOT,
    answer: z.object({ slot: slotShape.nullable() }),
    present: ([slot = null]) => ({ slot }),
  }),
  searchRoute({
    path: '/slots/days',
    summary: 'List the days that have a free slot: all of them, or `dayCount` at a time',
    chooseSearch: ({ dayCount, cursor }) => (dayCount || cursor ? NEXT_FREE_DAYS : FREE_DAYS),
    query: withFilters({
      ...cityAndType,
      dayCount: optional(limit.unwrap()),
      cursor: optional(date),
    }),
    present: (days, query) => ({
      items: days.splice(0, query.dayCount ?? Infinity),
      nextCursor: days[0]?.day ?? null,
    }),
    answer: listOf(z.object({ day: aDate, count: z.int() })),
  }),
  searchRoute({
    path: '/slots',
    summary: "List one day's free slots",
    search: SLOTS_OF_DAY,
    query: withFilters({ ...cityAndType, day: date }),
    answer: listOf(slotShape),
  }),
  searchRoute({
    path: '/slots/elsewhere',
    summary: 'Find the earliest free slot in each of the other cities',
    search: EARLIEST_IN_OTHER_CITIES,
    answer: listOf(slotShape),
  }),
  {
    method: 'get',
    path: '/slots/filters',
    access: 'patient',
    summary: 'List the doctors and facilities that a search can be narrowed to',
    isImpersonal: true,
    query: z.object(cityAndType),
    answer: z.object({ doctors: z.array(doctorShape), facilities: z.array(facilityShape) }),
    handle: ({ query }, { database, clock }) => findFilterChoices(database, query, clock.now()),
  },
  {
    method: 'get',
    path: '/consultation-types',
    access: 'patient',
    summary: 'List the types offered in a city, each with its earliest slot',
    isImpersonal: true,
    query: z.object({ cityId: id }),
    answer: listOf(consultationTypeShape.extend({ earliest: slotShape.nullable() })),
    async handle({ patientId, query: { cityId } }, { database, clock }) {
      const [types, slots] = await Promise.all([
        findTypesOffered(database, cityId),
        database.run(EARLIEST_OF_EACH_TYPE, { cityId, patientId, now: clock.now() }),
      ]);
      const earliestOf = new Map(slots.map((slot) => [slot.consultationTypeId, slot]));
      return wholeList(
        types.map((type) => ({ ...presentType(type), earliest: earliestOf.get(type.id) ?? null })),
      );
    },
  },
];
