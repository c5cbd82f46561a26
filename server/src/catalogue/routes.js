import { z } from 'zod';
import { referencesIn, requireKnown, upsertAll } from '../database/records.js';
import { statement } from '../database/statement.js';
import { listOf } from '../http/answers.js';
import {
  amountMinor,
  boundedList,
  id,
  numeric,
  oneOf,
  optional,
  text,
  timezone,
} from '../http/fields.js';
import { wholeList } from '../http/paging.js';
import { refuseFields } from '../http/problem.js';
import { publishRoute } from '../http/publishRoute.js';
import { alphabeticalBy } from './alphabetical.js';
import { cityShape, consultationMode } from './shapes.js';

const ZONE_NAMES = statement('SELECT name FROM pg_timezone_names');

// The search reckons days in SQL, so one zone that PostgreSQL lacks would fail a whole city.
async function requireZonesKnown({ database, transaction }, facilities) {
  const known = new Set((await database.run(ZONE_NAMES, {}, transaction)).map(({ name }) => name));
  refuseFields(
    referencesIn(facilities, 'timezone')
      .filter(([, zone]) => !known.has(zone))
      .map(([path]) => [path, 'The database does not know this zone']),
  );
}

const currencyCode = text()
  .regex(/^[A-Za-z]{3}$/, 'Must be a three-letter currency code such as PLN')
  .toUpperCase();

export const catalogueRoutes = [
  {
    method: 'get',
    path: '/cities',
    access: 'patient',
    summary: 'List the cities that have a facility',
    isImpersonal: true,
    answer: listOf(cityShape),
    async handle(input, { database }) {
      const facilities = await database.Facility.findAll({ attributes: ['id'], include: 'city' });
      const cities = new Map(facilities.map(({ city }) => [city.id, city]));
      return wholeList([...cities.values()].sort(alphabeticalBy('name')));
    },
  },
  publishRoute({
    path: '/clinic/cities',
    summary: 'Publish cities',
    item: z.object({ id, name: text() }),
    store: ({ database, transaction }, cities) => upsertAll(database.City, cities, transaction),
  }),
  publishRoute({
    path: '/clinic/facilities',
    summary: 'Publish facilities',
    item: z.object({ id, cityId: id, name: text(), timezone, address: text(), phone: text(40) }),
    async store(work, facilities) {
      const { database, transaction } = work;
      await requireKnown(database.City, referencesIn(facilities, 'cityId'), transaction);
      await requireZonesKnown(work, facilities);
      await upsertAll(database.Facility, facilities, transaction);
    },
  }),
  publishRoute({
    path: '/clinic/doctors',
    summary: 'Publish doctors',
    item: z.object({ id, displayName: text(), specialty: text() }),
    store: ({ database, transaction }, doctors) => upsertAll(database.Doctor, doctors, transaction),
  }),
  publishRoute({
    path: '/clinic/consultation-types',
    summary: 'Publish consultation types',
    item: z.object({
      id,
      specialty: text(),
      mode: oneOf(consultationMode),
      durationMin: numeric(z.int().min(1).max(1440)),
      priceMinor: amountMinor,
      currency: currencyCode,
      cityIds: optional(boundedList(id, 1000))
        .describe('Cities that list the type even before it has had a slot there')
        .transform((cityIds) => cityIds ?? []),
    }),
    async store({ database, transaction }, types) {
      const cities = referencesIn(types, 'cityIds').flatMap(([path, cityIds]) =>
        cityIds.map((cityId, index) => [`${path}.${index}`, cityId]),
      );
      await requireKnown(database.City, cities, transaction);
      await upsertAll(database.ConsultationType, types, transaction);
    },
  }),
];
