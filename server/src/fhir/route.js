import { z } from 'zod';
import { audit } from '../http/audit.js';
import { text } from '../http/fields.js';
import { reportsIn } from './document.js';
import { takeReport } from './intake.js';
import { Refusal } from './refusal.js';

const VERDICTS = {
  stored: ['information', 'informational', 'stored'],
  withdrawn: ['information', 'informational', 'withdrawn'],
  outdated: ['information', 'duplicate', 'not stored: a later issue of it came first'],
  'passed-over': ['information', 'not-supported', 'passed over'],
  refused: ['error', 'processing', 'refused'],
  warning: ['warning', 'value', 'warning'],
};

function issueOf(subject, { verdict, reason, resultId }) {
  const [severity, code, words] = VERDICTS[verdict];
  const diagnostics = [subject, words + (resultId ? ` as result ${resultId}` : ''), reason]
    .filter(Boolean)
    .join(': ');
  return { severity, code, details: { coding: [{ code: verdict }] }, diagnostics };
}

async function issuesOf(context, entry, position, source) {
  const subject = entry.name ?? entry.url ?? `DiagnosticReport number ${position + 1}`;
  const warnings = [];
  try {
    const outcome = await takeReport(context, entry, {
      source,
      warn: (reason) => warnings.push({ verdict: 'warning', reason }),
    });
    if (outcome.resultId)
      audit(context.logger, fhirRoute, {}, { answer: { id: outcome.resultId } });
    return [outcome, ...warnings].map((each) => issueOf(subject, each));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return [issueOf(subject, { verdict: 'refused', reason: error.message })];
  }
}

const operationOutcome = z.object({
  resourceType: z.literal('OperationOutcome'),
  issue: z.array(
    z.object({
      severity: z.string(),
      code: z.string(),
      details: z.object({ coding: z.array(z.object({ code: z.enum(Object.keys(VERDICTS)) })) }),
      diagnostics: z.string(),
    }),
  ),
});

export const fhirRoute = {
  method: 'post',
  path: '/clinic/fhir',
  access: 'clinic',
  summary: 'Publish lab and ultrasound results from a FHIR R4 resource or Bundle',
  query: z.object({
    source: text().describe('Names the sending system. Ids count within one source.'),
  }),
  body: z
    .string('Must be FHIR in JSON')
    .meta({ override: { type: 'object' }, description: 'A FHIR R4 resource' }),
  readsText: true,
  answer: operationOutcome,
  async handle({ query, body }, context) {
    const issue = [];
    // One at a time, since a file may hold a report and then its correction.
    for (const [position, entry] of reportsIn(body).entries())
      issue.push(...(await issuesOf(context, entry, position, query.source)));
    if (issue.length === 0)
      issue.push(
        issueOf('The file', { verdict: 'passed-over', reason: 'it holds no DiagnosticReport' }),
      );
    return { resourceType: 'OperationOutcome', issue };
  },
  send: (response, outcome) => response.type('application/fhir+json').json(outcome),
};
