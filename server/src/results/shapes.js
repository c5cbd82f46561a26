import { z } from 'zod';
import { facilityShape } from '../catalogue/shapes.js';
import { aDate, anId, anInstant, maybeText, named } from '../http/answers.js';

export const resultKind = z.enum(['lab', 'ultrasound']);
export const flag = z.enum(['low', 'normal', 'high', 'none']);
export const attachmentType = z.enum(['application/pdf', 'image/jpeg', 'image/png']);

const takenAt = z.union([anInstant, aDate]);
const measurement = { analyte: z.string(), value: z.string(), unit: maybeText };

export const resultSummaryShape = named('ResultSummary', {
  id: anId,
  patientId: anId,
  kind: resultKind,
  title: z.string(),
  takenAt,
  timezone: z.string(),
  publishedAt: anInstant,
  correctedAt: anInstant.nullable(),
  version: z.int(),
  isRead: z.boolean(),
  doctorName: maybeText,
  facility: facilityShape.nullable(),
  series: maybeText,
  followUpTypeId: anId.nullable(),
  reportText: maybeText,
  pdfPath: maybeText,
  imageCount: z.int(),
});

export const resultShape = named('Result', {
  ...resultSummaryShape.shape,
  conclusion: maybeText,
  items: z.array(
    z.object({
      id: anId,
      resultId: anId,
      ...measurement,
      refLow: z.number().nullable(),
      refHigh: z.number().nullable(),
      refText: maybeText,
      flag,
      note: maybeText,
    }),
  ),
  attachments: z.array(
    z.object({
      id: anId,
      title: z.string(),
      contentType: attachmentType,
      size: z.int(),
      path: z.string(),
    }),
  ),
  previousId: anId.nullable(),
  nextId: anId.nullable(),
  history: z
    .array(z.object({ id: anId, version: z.int(), takenAt, items: z.array(z.object(measurement)) }))
    .describe('The exams of its series, oldest first: itself, and up to 20 on either side'),
});
