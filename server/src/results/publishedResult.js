import { filetypemime } from 'magic-bytes.js';
import { z } from 'zod';
import {
  boundedList,
  date,
  id,
  instant,
  numeric,
  oneOf,
  optional,
  text,
  TOO_LARGE,
} from '../http/fields.js';
import { revisionFields } from '../profile/reviseRecord.js';
import { attachmentType, flag, resultKind } from './shapes.js';

const MAX_ATTACHMENT_BYTES = 15 * 2 ** 20;

const item = z.object({
  analyte: text(300),
  value: z.string('Must be text, so that "5.0" keeps its zero').pipe(text(100_000)),
  unit: optional(text(100)),
  refLow: optional(numeric(z.number())),
  refHigh: optional(numeric(z.number())),
  refText: optional(text(1000)).describe(
    'The range in words. It is shown in place of the numbers.',
  ),
  flag: optional(oneOf(flag)).describe('Without one, it is worked out where that is certain'),
  note: optional(text(4000)).describe('What a flag cannot say, such as "Critical" or "Resistant"'),
});

const attachment = z
  .object({
    title: text(),
    contentType: oneOf(attachmentType),
    data: z
      .string()
      .refine((data) => !/[^\w+/=\s-]|=\s*[^=\s]/.test(data), 'Must be base64')
      .describe('The file in base64')
      .transform((data) => Buffer.from(data, 'base64'))
      .refine((bytes) => bytes.length <= MAX_ATTACHMENT_BYTES, {
        message: 'Must have at most 15 MB',
        params: TOO_LARGE,
      }),
  })
  .refine(({ data, contentType }) => filetypemime(data.subarray(0, 100)).includes(contentType), {
    path: ['data'],
    message: 'Is not a file of the stated contentType',
    when: ({ issues }) => issues.length === 0,
  });

const paragraphs = (maxLength) =>
  text(maxLength).overwrite((words) => words.replace(/\r\n?/g, '\n'));

export const publishedResult = z.object({
  ...revisionFields,
  published: z.boolean().describe('False holds the result back, or withdraws it'),
  kind: oneOf(resultKind),
  title: text(300),
  takenAt: z.union(
    [date, instant.transform((time) => time.toISOString())],
    'Must be a date, or a date and time with its offset',
  ),
  facilityId: optional(id),
  doctorName: optional(text()),
  series: optional(text(300)).describe("A patient's exams with the same series are compared"),
  followUpTypeId: optional(id),
  conclusion: optional(paragraphs(20_000)),
  reportText: optional(paragraphs(100_000)),
  items: optional(boundedList(item, 1000)).transform((items) => items ?? []),
  attachments: optional(boundedList(attachment, 50)).transform((files) => files ?? []),
});
