import { MAX_QR_BYTES } from '@arnika/rules/prescriptions';
import { z } from 'zod';
import { doctorShape } from '../catalogue/shapes.js';
import { aDate, anId, anInstant, maybeText, named } from '../http/answers.js';
import {
  boundedList,
  date,
  exactText,
  id,
  instant,
  oneOf,
  optional,
  text,
} from '../http/fields.js';
import { revisionFields } from '../profile/reviseRecord.js';

const status = z.enum(['active', 'partially_dispensed', 'dispensed', 'expired', 'cancelled']);
const itemStatus = z.enum(['to_collect', 'partially_dispensed', 'dispensed', 'cancelled']);

const publishedItem = z.object({
  drugName: text(500),
  strength: optional(text()),
  dosage: optional(text(2000)),
  quantity: optional(text()),
  status: optional(oneOf(itemStatus)).describe("Without one, the item has the prescription's"),
});

export const publishedPrescription = z
  .object({
    ...revisionFields,
    doctorId: id,
    issuedAt: instant,
    status: oneOf(status),
    validFrom: optional(date),
    validUntil: date.describe('The last day on which it can be collected'),
    accessCode: optional(text().length(4, 'Must be four characters, such as "0042"')),
    prescriptionKey: optional(text()),
    qrPayload: optional(
      exactText.refine(
        (payload) => Buffer.byteLength(payload) <= MAX_QR_BYTES,
        `Must have at most ${MAX_QR_BYTES} bytes`,
      ),
    ),
    items: boundedList(publishedItem, 50).refine((items) => items.length > 0, 'Must not be empty'),
  })
  .refine(({ validFrom, validUntil }) => !validFrom || validFrom <= validUntil, {
    path: ['validFrom'],
    message: 'Must not be after validUntil',
  });

export const prescriptionShape = named('Prescription', {
  id: anId,
  patientId: anId,
  doctorId: anId,
  issuedAt: anInstant,
  status,
  validFrom: aDate.nullable(),
  validUntil: aDate,
  timezone: z.string(),
  accessCode: maybeText,
  prescriptionKey: maybeText,
  qrPayload: maybeText,
  doctor: doctorShape,
  items: z.array(
    z.object({
      id: anId,
      prescriptionId: anId,
      drugName: z.string(),
      strength: maybeText,
      dosage: maybeText,
      quantity: maybeText,
      status: itemStatus,
    }),
  ),
});
