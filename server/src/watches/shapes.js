import { z } from 'zod';
import {
  cityShape,
  consultationTypeShape,
  doctorShape,
  facilityShape,
} from '../catalogue/shapes.js';
import { aDate, anId, anInstant, maybeText, named, pickerOf } from '../http/answers.js';

export const watchShape = named('Watch', {
  id: anId,
  cityId: anId,
  typeId: anId,
  doctorId: anId.nullable(),
  facilityId: anId.nullable(),
  from: maybeText,
  until: maybeText,
  weekdays: z.array(z.int()).nullable(),
  appointmentId: anId.nullable(),
  before: anInstant.nullable(),
  timezone: z.string(),
  announced: z
    .object({ slotId: anId, day: aDate })
    .nullable()
    .describe('The slot that it last told of'),
  createdAt: anInstant,
  endsAt: anInstant,
  city: cityShape,
  type: consultationTypeShape,
  doctor: doctorShape.nullable(),
  facility: facilityShape.nullable(),
});

export const presentWatch = pickerOf(watchShape);
