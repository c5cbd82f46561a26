import { z } from 'zod';
import { aDate, anId, anInstant, maybeText, named, pickerOf } from '../http/answers.js';

export const patientShape = named('Patient', {
  id: anId,
  identityId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  nationalIdMasked: z.string(),
  birthDate: aDate,
  street: maybeText,
  city: maybeText,
  postalCode: maybeText,
  country: maybeText,
  phone: maybeText,
  email: maybeText,
  updatedAt: anInstant,
});

export const presentPatient = pickerOf(patientShape);
