import { randomUUID } from 'node:crypto';
import { after, MINUTE } from '@arnika/rules/time';
import { createApiClient, ok } from './apiClient.js';
import { actingAs } from './patientActions.js';
import { LAB_RESULT, PRESCRIPTION } from './sampleRecords.js';

export const withId = (record) => ({ id: randomUUID(), ...record });

/** Publishes records as a clinic's own system would, each with a fresh id and plain defaults. */
export function createBackOffice({ url, clinicApiKey, accounts }) {
  const api = createApiClient(url, clinicApiKey);

  async function publishAll(kind, records) {
    const items = records.map(withId);
    await ok(api.put(`/clinic/${kind}`, { items }));
    return items;
  }
  const publish = async (kind, record) => (await publishAll(kind, [record]))[0];

  const addDoctor = (fields) =>
    publish('doctors', { displayName: 'Dr Joanna Wrona', specialty: 'Dermatologist', ...fields });

  const addType = (fields) =>
    publish('consultation-types', {
      specialty: 'Dermatology',
      mode: 'in_person',
      durationMin: 20,
      priceMinor: 20000,
      currency: 'PLN',
      ...fields,
    });

  const addFacility = (fields) =>
    publish('facilities', {
      name: 'Wola Centre',
      timezone: 'Europe/Warsaw',
      address: 'Przykładowa 20',
      phone: '+48 22 000 00 01',
      ...fields,
    });

  /** A city of its own with one facility, doctor and type, so that tests do not meet. */
  async function addTown({ name = 'Warszawa', type: typeFields } = {}) {
    const city = await publish('cities', { name });
    const facility = await addFacility({ cityId: city.id });
    const doctor = await addDoctor();
    const type = await addType({ cityIds: [city.id], ...typeFields });

    const slotAt = (startAt, { minutes = 20, ...fields } = {}) =>
      withId({
        facilityId: facility.id,
        doctorId: doctor.id,
        consultationTypeId: type.id,
        startAt: new Date(startAt).toISOString(),
        endAt: after(startAt, minutes * MINUTE).toISOString(),
        ...fields,
      });
    return {
      city,
      facility,
      doctor,
      type,
      search: { cityId: city.id, typeId: type.id },
      slotAt,
      addSlot: (startAt, fields) => publish('slots', slotAt(startAt, fields)),
      addSlots: (...starts) =>
        publishAll(
          'slots',
          starts.map((startAt) => slotAt(startAt)),
        ),
    };
  }

  async function addAccount(fields) {
    const account = { login: randomUUID(), password: randomUUID(), identityId: randomUUID() };
    accounts.push(account);
    const record = await publish('patients', {
      identityId: account.identityId,
      firstName: 'Anna',
      lastName: 'Testowa',
      nationalIdMasked: '*******1234',
      birthDate: '1990-04-12',
      country: 'PL',
      phone: '+48600100200',
      email: `${account.login}@example.com`,
      ...fields,
    });
    return { id: record.id, record, account };
  }

  /** A patient with credentials of their own, signed in. */
  async function addPatient(fields) {
    const patient = await addAccount(fields);
    const tokens = await ok(createApiClient(url).post('/auth/login', patient.account));
    return { ...patient, ...actingAs(url, tokens) };
  }

  const bookAtDesk = (patient, slot, fields) =>
    api.put(`/clinic/appointments/${fields?.id ?? randomUUID()}`, {
      patientId: patient.id,
      slotId: slot.id,
      actor: 'reception',
      ...fields,
    });

  const amendAtDesk = (visit, fields) =>
    api.patch(`/clinic/appointments/${visit.id}`, { actor: 'reception', ...fields });

  /** A result or prescription. `revise` sends it again with some fields changed. */
  async function addRecord(kind, patient, fields) {
    const id = randomUUID();
    const revise = (changes) =>
      api.put(`/clinic/${kind}/${id}`, { patientId: patient.id, ...fields, ...changes });
    await ok(revise());
    return { id, revise };
  }

  return {
    ...api,
    addResult: (patient, fields) => addRecord('results', patient, { ...LAB_RESULT, ...fields }),
    async addPrescription(patient, fields) {
      const doctorId = fields?.doctorId ?? (await addDoctor()).id;
      return addRecord('prescriptions', patient, { ...PRESCRIPTION, doctorId, ...fields });
    },
    anyone: createApiClient(url),
    publish,
    publishAll,
    addDoctor,
    addType,
    addFacility,
    addTown,
    addAccount,
    addPatient,
    addPatients: (count) => Promise.all(Array.from({ length: count }, () => addPatient())),
    bookAtDesk,
    amendAtDesk,
  };
}
