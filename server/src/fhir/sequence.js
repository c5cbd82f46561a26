import { derivedId } from '../database/derivedId.js';
import { refuse } from './refusal.js';
import { codesOf } from './resources.js';

// Which report a message is about, and whether it comes after the last one.

export const STAGES = { issued: 0, revised: 1, withdrawn: 2 };

export const STAGE_OF_STATUS = new Map([
  ['final', STAGES.issued],
  ['amended', STAGES.revised],
  ['corrected', STAGES.revised],
  ['appended', STAGES.revised],
  ['cancelled', STAGES.withdrawn],
  ['entered-in-error', STAGES.withdrawn],
]);

function instantOf(text) {
  if (text && !(/^(19|20)/.test(text) && Date.parse(text))) refuse(`"${text}" is not a time`);
  return text ? new Date(text) : null;
}

export function envelopeOf(entry, report, source) {
  const numbers = report.identifier
    .filter(({ value }) => value)
    .map(({ system, value }) => `${system}|${value}`)
    .sort();
  const orderKey =
    numbers.length > 0
      ? derivedId(source, numbers, codesOf([report.code]), report.code.text)
      : null;
  const key =
    report.id ??
    orderKey ??
    entry.url ??
    refuse('it has no id, identifier or fullUrl by which a correction could name it');

  return {
    resultId: derivedId('fhir', source, key),
    orderKey,
    stage: STAGE_OF_STATUS.get(report.status),
    issued: instantOf(report.issued),
    lastUpdated: instantOf(report.meta?.lastUpdated),
  };
}

/** The last message about this report. A revision under a new id is traced by its identifiers and code. */
export async function findLast(
  { database: { FhirReport }, transaction, patient },
  { resultId, orderKey, stage },
) {
  const last = await FhirReport.findByPk(resultId, { transaction });
  if (last || !orderKey) return last;

  const sameOrder = await FhirReport.findAll({
    where: { orderKey, patientId: patient.id },
    transaction,
  });
  // Two first issues are two reports, such as two samples on one order.
  const candidates = sameOrder.filter((other) => Math.max(other.stage, stage) > STAGES.issued);
  if (candidates.length > 1) refuse('its identifiers fit more than one stored report');
  return candidates[0];
}

/** By `issued`, then by `meta.lastUpdated`, then by status. Failing all three, a repeat is older. */
export function isOlder(message, last) {
  for (const time of ['issued', 'lastUpdated']) {
    if (message[time] && last[time] && message[time] - last[time] !== 0)
      return message[time] < last[time];
  }
  if (message.stage !== last.stage) return message.stage < last.stage;
  return last.messageHashes.slice(0, -1).includes(message.hash);
}
