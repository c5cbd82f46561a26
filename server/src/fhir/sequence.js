import { Op } from 'sequelize';
import { derivedId } from '../database/derivedId.js';
import { refuse } from './refusal.js';
import { codesOf, effectiveTimeOf } from './resources.js';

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
  if (text && !(/^(19|20)\d\d\b/.test(text) && Date.parse(text))) refuse(`"${text}" is not a time`);
  return text ? new Date(text) : null;
}

export function envelopeOf(entry, report, source, now) {
  const stage = STAGE_OF_STATUS.get(report.status);
  const numbers = report.identifier
    .filter(({ value }) => value)
    .map(({ system, value }) => `${system}|${value}`)
    .sort();
  const orderKey =
    numbers.length > 0
      ? derivedId(source, numbers, codesOf([report.code]), report.code.text)
      : null;
  const effective = new Date(effectiveTimeOf(report)).toJSON();
  const name =
    report.id ??
    (orderKey && [orderKey, effective]) ??
    entry.url ??
    refuse('it has no id, identifier or fullUrl by which a correction could name it');

  const lastUpdated = instantOf(report.meta?.lastUpdated);
  // An undated withdrawal must outrank every issue that was made before it.
  const issued =
    instantOf(report.issued) ?? (stage === STAGES.withdrawn ? (lastUpdated ?? now) : null);
  const versionId = /^\d{1,9}$/.test(report.meta?.versionId) ? Number(report.meta.versionId) : null;
  return {
    key: derivedId('fhir', source, name),
    orderKey,
    effective,
    stage,
    issued,
    lastUpdated,
    versionId,
  };
}

export const findByKey = ({ database, transaction }, { key }) =>
  database.FhirReport.findOne({ where: { keys: { [Op.contains]: [key] } }, transaction });

/** The last message about this report. A revision under a new id is traced by identifiers, code and time. */
export async function findLast(work, envelope) {
  const { database, transaction, patient } = work;
  const { orderKey, effective, stage } = envelope;
  const last = await findByKey(work, envelope);
  if (last || !orderKey) return last;

  const sameOrder = await database.FhirReport.findAll({
    where: { orderKey, patientId: patient.id },
    transaction,
  });
  // Two first issues, or two times, are two samples on one order.
  const candidates = sameOrder.filter(
    (other) =>
      Math.max(other.stage, stage) > STAGES.issued &&
      (!effective || !other.effective || effective === other.effective),
  );
  if (candidates.length > 1) refuse('its identifiers fit more than one stored report');
  return candidates[0];
}

/** By `issued`, `meta.lastUpdated`, `meta.versionId` and status in turn. Failing those, a repeat is older. */
export function isOlder(message, last) {
  const isSuperseded = last.messageHashes.slice(0, -1).includes(message.hash);
  if (isSuperseded && message.stage !== last.stage) return true;

  // Versions count within one id.
  const marks = [
    'issued',
    'lastUpdated',
    ...(last.keys.at(-1) === message.key ? ['versionId'] : []),
  ];
  for (const mark of marks) {
    if (message[mark] && last[mark] && message[mark] - last[mark] !== 0)
      return message[mark] < last[mark];
  }
  return message.stage === last.stage ? isSuperseded : message.stage < last.stage;
}
