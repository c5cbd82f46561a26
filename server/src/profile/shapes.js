import { CONTACT_LENGTHS } from '@arnika/rules/contact';
import { z } from 'zod';
import { aDate, anId, anInstant, maybeText, named, pickerOf } from '../http/answers.js';
import { exactText } from '../http/fields.js';

export const contactFields = Object.fromEntries(
  Object.entries(CONTACT_LENGTHS).map(([field, length]) => [
    field,
    exactText.normalize().max(length).nullish(),
  ]),
);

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
  pendingEmail: maybeText.describe('An address that waits for its link to be opened'),
  updatedAt: anInstant,
});

export const presentPatient = pickerOf(patientShape);
