import { z } from 'zod';
import { id, optional } from '../http/fields.js';

const timeOfDay = z
  .string()
  .regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/, 'Must be a time such as 17:00')
  .overwrite((time) => time.padStart(5, '0'));

const WEEKDAY = 'Must be 1 (Monday) to 7 (Sunday)';

const weekdays = z.preprocess(
  (value) => (typeof value === 'string' ? value.split(',').map(Number) : value),
  z
    .array(z.int(WEEKDAY).min(1, WEEKDAY).max(7, WEEKDAY))
    .transform((days) => (days.length > 0 ? [...new Set(days)].sort() : null)),
);

/** An object of the slot filters and `otherFields`. */
export const withFilters = (otherFields = {}) =>
  z
    .object({
      ...otherFields,
      doctorId: optional(id),
      facilityId: optional(id),
      from: optional(timeOfDay).describe("Earliest start, in the facility's time"),
      until: optional(timeOfDay).describe('Slots start before this time'),
      weekdays: optional(weekdays).meta({ description: 'Monday is 1', param: { explode: false } }),
      appointmentId: optional(id).describe('The visit that is being moved'),
    })
    .refine(({ from, until }) => !from || !until || from < until, {
      path: ['until'],
      message: 'Must be later than `from`',
    });

export const cityAndType = { cityId: id, typeId: id };
