import { z } from 'zod';
import { boundedList } from '../http/fields.js';
import { parseOrRefuse } from './refusal.js';

// The parts of FHIR R4 that a result is made from. Decimals are text here: see document.js.

const maybe = (schema) => schema.nullish().transform((value) => value ?? undefined);
const text = maybe(z.string());
const many = (schema) => maybe(boundedList(schema, 1000)).transform((list) => list ?? []);
const unknownMeaning = z
  .undefined('changes the meaning in a way that Arnika does not know')
  .optional();

const concept = z.object({
  text,
  coding: many(z.object({ system: text, code: text, display: text })),
});
const identifier = z.object({ system: text, value: text, type: maybe(concept) });
const reference = z.object({
  reference: text,
  type: text,
  display: text,
  identifier: maybe(identifier),
});
const quantity = maybe(z.object({ value: text, comparator: text, unit: text, code: text }));
const period = maybe(z.object({ start: text, end: text }));
const range = z.object({ low: quantity, high: quantity });
const attachment = z.object({ contentType: text, data: text, url: text, title: text });

const finding = z.object({
  modifierExtension: unknownMeaning,
  code: concept,
  valueQuantity: quantity,
  valueCodeableConcept: maybe(concept),
  valueString: text,
  valueBoolean: maybe(z.boolean()),
  valueInteger: maybe(z.int()),
  valueRange: maybe(range),
  valueRatio: maybe(z.object({ numerator: quantity, denominator: quantity })),
  valueTime: text,
  valueDateTime: text,
  valuePeriod: period,
  valueSampledData: z.undefined('cannot be shown as text').optional(),
  dataAbsentReason: maybe(concept),
  interpretation: many(concept),
  referenceRange: many(
    range.extend({ text, type: maybe(concept), appliesTo: many(concept), age: maybe(range) }),
  ),
  note: many(z.object({ text })),
});

const event = {
  status: text,
  category: many(concept),
  subject: maybe(reference),
  effectiveDateTime: text,
  effectiveInstant: text,
  effectivePeriod: period,
};

const SCHEMAS = {
  DiagnosticReport: z.object({
    ...event,
    modifierExtension: unknownMeaning,
    id: text,
    meta: maybe(z.object({ lastUpdated: text, versionId: text })),
    text: maybe(z.object({ status: text, div: text })),
    identifier: many(identifier),
    code: concept.prefault({}),
    issued: text,
    performer: many(reference),
    resultsInterpreter: many(reference),
    result: many(reference),
    media: many(z.object({ comment: text, link: reference })),
    conclusion: text,
    conclusionCode: many(concept),
    presentedForm: many(attachment),
  }),
  Observation: finding.extend({ ...event, hasMember: many(reference), component: many(finding) }),
  Patient: z.object({ id: text, identifier: many(identifier) }),
  Practitioner: z.object({
    name: many(z.object({ text, prefix: many(text), given: many(text), family: text })),
  }),
  Media: z.object({ status: text, subject: maybe(reference), content: attachment }),
  Binary: attachment,
};

export const read = ({ resource }) =>
  parseOrRefuse(SCHEMAS[resource.resourceType], resource, resource.resourceType);

export const wordsOf = (codeable) =>
  codeable?.text ||
  codeable?.coding.find(({ display }) => display)?.display ||
  codeable?.coding[0]?.code;

export const codesOf = (codeables) =>
  codeables.flatMap(({ coding }) => coding.map(({ code }) => code));

export const effectiveTimeOf = ({ effectiveDateTime, effectiveInstant, effectivePeriod }) =>
  effectiveDateTime ?? effectiveInstant ?? effectivePeriod?.start ?? effectivePeriod?.end;
