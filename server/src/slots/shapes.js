import { z } from 'zod';
import { consultationTypeShape, doctorShape, facilityShape } from '../catalogue/shapes.js';
import { anId, anInstant, named, pickerOf } from '../http/answers.js';

export const slotShape = named('Slot', {
  id: anId,
  facilityId: anId,
  doctorId: anId,
  consultationTypeId: anId,
  startAt: anInstant,
  endAt: anInstant,
  state: z.enum(['free', 'held', 'taken']),
  priceMinor: z.int(),
  currency: z.string(),
  doctor: doctorShape,
  facility: facilityShape,
  consultationType: consultationTypeShape,
});

export const presentSlot = pickerOf(slotShape);
