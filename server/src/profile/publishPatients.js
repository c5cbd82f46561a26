import { CONTACT_ADVICE, tidyEmail, tidyPhone, tidyPostalCode } from '@arnika/rules/contact';
import { Op } from 'sequelize';
import { z } from 'zod';
import { upsertAll } from '../database/records.js';
import { boundedList, date, id, optional, text } from '../http/fields.js';
import { refuseFields } from '../http/problem.js';
import { endSessions } from '../sign-in/sessions.js';

const TIDIERS = { phone: tidyPhone, email: tidyEmail, postalCode: tidyPostalCode };

function withTidyContact(patient, context) {
  const tidyPatient = { ...patient, identifiers: patient.identifiers ?? [] };
  for (const [field, tidy] of Object.entries(TIDIERS)) {
    if (patient[field] === null) continue;
    tidyPatient[field] = tidy(patient[field], patient.country);
    if (tidyPatient[field] === null) {
      context.addIssue({ code: 'custom', path: [field], message: CONTACT_ADVICE[field] });
    }
  }
  return tidyPatient;
}

const countryCode = text()
  .regex(/^[A-Za-z]{2}$/, 'Must be a two-letter country code such as PL')
  .toUpperCase();

export const publishedPatient = z
  .object({
    id,
    identityId: text(),
    firstName: text(),
    lastName: text(),
    nationalIdMasked: text(),
    birthDate: date,
    street: optional(text()),
    city: optional(text()),
    postalCode: optional(text(20)),
    country: optional(countryCode),
    phone: optional(text(40)),
    email: optional(text(254)),
    identifiers: optional(boundedList(z.object({ system: text(500), value: text(500) }), 50)),
  })
  .transform(withTidyContact);

export async function storePatients({ database, transaction, now }, patients) {
  const identityOf = new Map(patients.map((patient) => [patient.id, patient.identityId]));
  const stored = await database.Patient.findAll({
    attributes: ['id', 'identityId'],
    where: { [Op.or]: { id: [...identityOf.keys()], identityId: [...identityOf.values()] } },
    raw: true,
    transaction,
  });

  const taken = new Set(
    stored.filter((row) => !identityOf.has(row.id)).map((row) => row.identityId),
  );
  refuseFields(
    patients.flatMap(({ identityId }, index) =>
      taken.has(identityId) ? [[`items.${index}.identityId`, 'Belongs to another patient']] : [],
    ),
  );

  // Whoever signed in under a patient's former login may be somebody else.
  const relinked = stored.filter((row) => identityOf.get(row.id) !== row.identityId);
  await endSessions(database, { patientId: relinked.map((row) => row.id) }, transaction);

  const records = patients.map((patient) => ({ ...patient, updatedAt: now }));
  await upsertAll(database.Patient, records, transaction);
}
