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

const alarmsOf = ({ before, after }) =>
  Object.entries(ALARMING)
    .filter(([field]) => before.email && before[field] !== after[field])
    .map(([, name]) => ({
      to: before.email,
      patientId: after.id,
      title: `Your ${name} was changed`,
      body: `The ${name} in your Arnika profile was changed. If you did not ask for that, please contact reception now.`,
    }));

/** Points upcoming telephone consultations at new numbers, and tells old e-mail addresses. */
export async function followContactChanges(work, patients) {
  const { database, transaction, now } = work;
  const patientIds = patients
    .filter(({ before, after }) => before.phone !== after.phone)
    .map(({ after }) => after.id);
  await database.run(FOLLOW_PHONE, { patientIds, now, statuses: ACTIVE_STATUSES }, transaction);
  await mailPatients(work, patients.flatMap(alarmsOf));
}

/** Saves a patient's own edits, and tells the clinic and the old e-mail address of them. */
export async function saveContactEdits(work, patient) {
  const { transaction, now } = work;
  const edited = Object.keys(CONTACT_GROUPS).filter((group) =>
    CONTACT_GROUPS[group].some((field) => patient.changed(field)),
  );
  const before = { phone: patient.previous('phone'), email: patient.previous('email') };

  const edits = Object.fromEntries(edited.map((group) => [group, now]));
  await patient
    .set({ contactEdits: { ...patient.contactEdits, ...edits }, updatedAt: now })
    .save({ transaction });
  if (edited.length === 0) return;

  await followContactChanges(work, [{ before, after: patient }]);
  await recordChange(work, 'patient.contact_changed', presentPatient(patient));
}
