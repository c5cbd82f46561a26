import { tidyContact } from '@arnika/rules/contact';
import { Op } from 'sequelize';
import { z } from 'zod';
import { upsertAll } from '../database/records.js';
import { boundedList, date, id, instant, optional, text } from '../http/fields.js';
import { refuseFields } from '../http/problem.js';
import { endSessions } from '../sign-in/sessions.js';
import { CONTACT_GROUPS, followContactChanges, NO_CONTACT } from './contactChanges.js';
import { contactFields } from './shapes.js';

function withTidyContact(patient, context) {
  const { tidy, complaints } = tidyContact(patient);
  for (const [field, message] of Object.entries(complaints))
    context.addIssue({ code: 'custom', path: [field], message });
  return { ...patient, ...NO_CONTACT, ...tidy, identifiers: patient.identifiers ?? [] };
}

export const publishedPatient = z
  .object({
    id,
    identityId: text(),
    firstName: text(),
    lastName: text(),
    nationalIdMasked: text(),
    birthDate: date,
    ...contactFields,
    contactUpdatedAt: optional(instant).describe(
      'Details that the patient edited are replaced only if this is later',
    ),
    reopen: optional(z.boolean()).describe('Gives access back after a deletion'),
    identifiers: optional(
      boundedList(z.object({ system: text(500), value: text(500) }), 50),
    ).describe('What FHIR reports know the patient by'),
  })
  .transform(withTidyContact);

/** What to store of a published patient, given what they have edited or had erased. */
function merged({ contactUpdatedAt, reopen, ...sent }, stored) {
  const closedAt = reopen ? null : (stored?.closedAt ?? null);
  const record = { ...sent, closedAt };
  for (const [group, fields] of Object.entries(CONTACT_GROUPS)) {
    const editedAt = stored?.contactEdits[group];
    if (closedAt || (editedAt && !(contactUpdatedAt > new Date(editedAt)))) {
      for (const field of fields) record[field] = stored[field];
    }
  }
  return record;
}

export async function storePatients(work, patients) {
  const { database, transaction, now } = work;
  const identityOf = new Map(patients.map((patient) => [patient.id, patient.identityId]));
  const rows = await database.Patient.findAll({
    where: { [Op.or]: { id: [...identityOf.keys()], identityId: [...identityOf.values()] } },
    order: ['id'],
    lock: transaction.LOCK.NO_KEY_UPDATE,
    raw: true,
    transaction,
  });

  const taken = new Set(rows.filter((row) => !identityOf.has(row.id)).map((row) => row.identityId));
  refuseFields(
    patients.flatMap(({ identityId }, index) =>
      taken.has(identityId) ? [[`items.${index}.identityId`, 'Belongs to another patient']] : [],
    ),
  );

  const stored = new Map(rows.map((row) => [row.id, row]));
  const records = patients.map((patient) => ({
    ...merged(patient, stored.get(patient.id)),
    updatedAt: now,
  }));
  await upsertAll(database.Patient, records, transaction);

  const updates = records
    .map((after) => ({ before: stored.get(after.id), after }))
    .filter(({ before }) => before);
  const relinked = updates.filter(({ before, after }) => before.identityId !== after.identityId);
  // Whoever signed in under a patient's former login may be somebody else.
  await endSessions(database, { patientId: relinked.map(({ after }) => after.id) }, transaction);
  await followContactChanges(work, updates);
}
