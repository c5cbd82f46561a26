import { Op } from 'sequelize';
import { exactText } from '../http/fields.js';
import { withPatientLocked } from '../profile/withPatientLocked.js';
import { publishResult } from '../results/publish.js';
import { publishedResult } from '../results/publishedResult.js';
import { hashOf } from '../sign-in/tokens.js';
import { kindOf } from './kind.js';
import { parseOrRefuse, refuse } from './refusal.js';
import { read } from './resources.js';
import { envelopeOf, findByKey, findLast, isOlder, STAGE_OF_STATUS, STAGES } from './sequence.js';
import { identifiersOf, sameSubjectCheck } from './subject.js';
import { toResult } from './toResult.js';

async function findPatientId(database, identifiers) {
  const storable = identifiers.filter(
    ({ system, value }) => exactText.safeParse(`${system} ${value}`).success,
  );
  const matches = await database.Patient.findAll({
    attributes: ['id'],
    where: {
      [Op.or]: storable.map((identifier) => ({ identifiers: { [Op.contains]: [identifier] } })),
    },
    raw: true,
  });
  if (matches.length > 1) refuse("its subject's identifiers match more than one patient");
  return matches[0]?.id;
}

const endingWith = (latest, earlier = []) => [...earlier.filter((each) => each !== latest), latest];

/** Stores a result or, with none, withdraws it, unless a later message has been here already. */
async function apply(work, envelope, result) {
  const { database, transaction, patient } = work;
  const last = await findLast(work, envelope);
  if (last && last.patientId !== patient.id)
    refuse('it was stored for another patient, and cannot change hands');
  if (last && isOlder(envelope, last)) return { verdict: 'outdated' };

  const id = last?.resultId ?? envelope.key;
  // A repeat is not published again, which would undo a withdrawal made through the plain API.
  const isRepeat = last?.messageHashes.at(-1) === envelope.hash;
  if (!result) await database.Result.update({ published: false }, { where: { id }, transaction });
  else if (!isRepeat) await publishResult(work, { ...result, id });

  const known = Object.fromEntries(Object.entries(envelope).filter(([, value]) => value !== null));
  const messageHashes = endingWith(envelope.hash, last?.messageHashes);
  const keys = endingWith(envelope.key, last?.keys);
  await (last ?? database.FhirReport.build())
    .set({ ...known, resultId: id, patientId: patient.id, keys, messageHashes })
    .save({ transaction });
  return { verdict: result ? 'stored' : 'withdrawn', resultId: id };
}

/** Takes one DiagnosticReport in. Returns `{verdict, reason?, resultId?}`, or throws a Refusal. */
export async function takeReport(context, entry, { source, warn }) {
  const { database } = context;
  const report = read(entry);
  const kind = kindOf(report);
  const isWithdrawal = STAGE_OF_STATUS.get(report.status) === STAGES.withdrawn;
  if (!kind && !isWithdrawal)
    return { verdict: 'passed-over', reason: 'it is neither a lab result nor an ultrasound' };
  if (!STAGE_OF_STATUS.has(report.status))
    return { verdict: 'passed-over', reason: `its status is ${report.status}, not final` };

  const envelope = envelopeOf(entry, report, source, context.clock.now());
  const identifiers = identifiersOf(entry, report.subject, source);
  const patientId =
    (await findPatientId(database, identifiers)) ??
    // A withdrawal often comes stripped of all but its id.
    (isWithdrawal ? (await findByKey(context, envelope))?.patientId : undefined) ??
    refuse("no patient has one of its subject's identifiers");

  const content = isWithdrawal
    ? null
    : toResult(entry, report, kind, {
        warn,
        requireSameSubject: sameSubjectCheck(identifiers, source),
      });
  if (!content && !isWithdrawal) return { verdict: 'passed-over', reason: 'it is a questionnaire' };

  const result =
    content && parseOrRefuse(publishedResult, { ...content, patientId, published: true }, 'result');
  const hash = hashOf(JSON.stringify([envelope.stage, report.issued, content]));
  return withPatientLocked(context, patientId, (work) =>
    apply(work, { ...envelope, hash }, result),
  );
}
