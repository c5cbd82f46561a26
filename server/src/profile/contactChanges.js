import { ACTIVE_STATUSES } from '@arnika/rules/booking';
import { recordChange } from '../changes/feed.js';
import { statement } from '../database/statement.js';
import { mailPatients } from '../notifications/mail.js';
import { presentPatient } from './shapes.js';

// An address is kept or replaced whole: half of one and half of another is nobody's.
export const CONTACT_GROUPS = {
  address: ['street', 'city', 'postalCode', 'country'],
  phone: ['phone'],
  email: ['email'],
};

export const NO_CONTACT = Object.fromEntries(
  Object.values(CONTACT_GROUPS)
    .flat()
    .map((field) => [field, null]),
);

const ALARMING = { phone: 'phone number', email: 'e-mail address' };

const FOLLOW_PHONE = statement(`
  UPDATE appointments SET callback_phone = patient.phone, updated_at = $now
  FROM patients patient
  WHERE patient.id = patient_id AND patient.id = ANY ($patientIds) AND patient.phone IS NOT NULL
    AND callback_phone IS NOT NULL AND start_at > $now AND status = ANY ($statuses)`);

/** Points these patients' upcoming telephone consultations at their new numbers. */
export const redirectCalls = ({ database, transaction, now }, patientIds) =>
  database.run(FOLLOW_PHONE, { patientIds, now, statuses: ACTIVE_STATUSES }, transaction);

/** Saves a patient's own edits, and tells the clinic and the old e-mail address of them. */
export async function saveContactEdits(work, patient) {
  const { transaction, now } = work;
  const edited = Object.keys(CONTACT_GROUPS).filter((group) =>
    CONTACT_GROUPS[group].some((field) => patient.changed(field)),
  );
  const to = patient.previous('email');

  const edits = Object.fromEntries(edited.map((group) => [group, now]));
  await patient
    .set({ contactEdits: { ...patient.contactEdits, ...edits }, updatedAt: now })
    .save({ transaction });
  if (edited.length === 0) return;

  if (edited.includes('phone')) await redirectCalls(work, [patient.id]);
  await recordChange(work, 'patient.contact_changed', presentPatient(patient));
  const alarms = edited
    .filter((group) => to && ALARMING[group])
    .map((group) => ({
      to,
      patientId: patient.id,
      title: `Your ${ALARMING[group]} was changed`,
      body: `The ${ALARMING[group]} in your Arnika profile was changed. If that was not you, please contact reception now.`,
    }));
  await mailPatients(work, alarms);
}
