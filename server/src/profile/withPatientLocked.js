import { statement } from '../database/statement.js';
import { Problem, refuseFields } from '../http/problem.js';

const LOCK_PATIENT = statement(`
  SELECT id, phone, country, closed_at IS NOT NULL AS "isClosed"
  FROM patients WHERE id = $patientId FOR NO KEY UPDATE`);

/**
 * Runs `work({database, transaction, now, patient, settings, canPayOnline})` while no other change
 * to the patient's records runs, so that a limit counted inside it still holds at the commit.
 */
export const withPatientLocked = ({ database, clock, processor, settings }, patientId, work) =>
  database.transact(async (transaction) => {
    const [patient] = await database.run(LOCK_PATIENT, { patientId }, transaction);
    if (!patient) refuseFields([['patientId', 'No Patient has this id']]);
    return work({
      database,
      transaction,
      now: clock.now(),
      patient,
      settings,
      canPayOnline: Boolean(processor),
    });
  });

/** The same, for a write that must not land after the patient's data was erased. */
export const withOpenPatientLocked = (context, patientId, work) =>
  withPatientLocked(context, patientId, (locked) => {
    if (locked.patient.isClosed) throw new Problem('unauthenticated');
    return work(locked);
  });
