import { statement } from '../database/statement.js';
import { mailJob } from '../notifications/mail.js';
import { NO_CONTACT } from '../profile/contactChanges.js';
import { emailLinkJob, NO_PENDING_EMAIL } from '../profile/emailLink.js';

const ERASED_FIELDS = [...Object.keys(NO_CONTACT), 'pendingEmail', 'callbackPhone'];

const SCRUB_FEED = statement(`
  UPDATE changes SET data = (data::jsonb - $fields::text[])::json WHERE patient_id = $patientId`);

/** Erases all that the law does not make the clinic keep, and closes the patient's access. */
export async function erasePatient({ database, transaction, now, patient: { id: patientId } }) {
  const theirs = { where: { patientId }, transaction };
  // A session takes its access tokens and device tokens with it.
  for (const model of [database.Session, database.Watch, database.Notification])
    await model.destroy(theirs);

  await database.Patient.update(
    { ...NO_CONTACT, ...NO_PENDING_EMAIL, contactEdits: {}, closedAt: now, updatedAt: now },
    { where: { id: patientId }, transaction },
  );
  await database.Appointment.update({ callbackPhone: null }, theirs);
  await database.Job.destroy({
    where: { kind: [mailJob.kind, emailLinkJob.kind], payload: { patientId } },
    transaction,
  });
  await database.run(SCRUB_FEED, { patientId, fields: ERASED_FIELDS }, transaction);
}
