import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { report } from '@arnika/test/fhirSamples';
import { attached, LAB_RESULT, pdfOf, PRESCRIPTION } from '@arnika/test/sampleRecords';
import { clinicForThisFile, february, NOW, ok, refused } from '@arnika/test/serverTest';
import fc from 'fast-check';

const clinic = await clinicForThisFile();
const { paths } = await ok(clinic.anyone.get('/openapi.json'));
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
);

/** A patient with one record of each kind, and a sound request for each operation. */
async function furnish() {
  const [town, patient] = [await clinic.addTown(), await clinic.addPatient()];
  const [booked, free] = await town.addSlots(february(4), february(5));
  const visit = await ok(patient.book(booked));
  const result = await clinic.addResult(patient, { attachments: [attached(pdfOf())] });
  const [attachment] = (await ok(patient.get(`/results/${result.id}`))).attachments;
  const records = {
    slots: free,
    appointments: visit,
    results: result,
    prescriptions: await clinic.addPrescription(patient),
    payments: await ok(patient.startPayment(visit)),
    'slot-watches': await ok(patient.post('/slot-watches', town.search)),
    'deletion-requests': await ok(patient.post('/deletion-requests')),
    notifications: (await patient.list('/notifications'))[0],
  };
  const filters = {
    from: '08:00',
    until: '18:00',
    weekdays: [5],
    doctorId: town.doctor.id,
    facilityId: town.facility.id,
  };
  const values = {
    ...patient.record,
    ...patient.account,
    ...patient.tokens,
    ...town.search,
    ...filters,
    ...PRESCRIPTION,
    ...LAB_RESULT,
    patientId: patient.id,
    slotId: free.id,
    shown: free,
    orNext: filters,
    priceMinor: 20000,
    payAtVisit: true,
    day: '2027-02-05',
    limit: 5,
    updatedAt: NOW,
    before: february(9),
    attachments: [attached(pdfOf())],
    reason: 'Why',
    body: 'Words',
    token: 'abc',
    platform: 'ios',
    source: 'lab',
    version: 1,
  };
  const batches = {
    cities: town.city,
    facilities: town.facility,
    doctors: town.doctor,
    'consultation-types': town.type,
    patients: patient.record,
    slots: free,
  };
  const particulars = {
    prescriptions: PRESCRIPTION,
    appointments: { status: 'completed' },
    'deletion-requests': { status: 'in_review' },
  };

  function requestFor({ path, parameters = [], requestBody }) {
    const kind = path.replace('/clinic', '').split('/')[1];
    const known = {
      ...values,
      ...particulars[kind],
      ...(batches[kind] && { items: [batches[kind]] }),
    };
    const pick = (names) => Object.fromEntries(names.map((name) => [name, known[name] ?? null]));
    const fields = requestBody?.content['application/json'].schema.properties;
    return {
      params: path.includes('{') ? { id: records[kind]?.id ?? 'token' } : {},
      query: pick(
        parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
      ),
      body: requestBody && (fields ? pick(Object.keys(fields)) : report()),
    };
  }

  function send(caller, { method, path }, { params, query, body }) {
    const asText = (value) =>
      encodeURIComponent(
        (typeof value === 'string'
          ? value
          : JSON.stringify(value).replace(/^\[|\]$/g, '')
        ).toWellFormed(),
      );
    const address = path
      .replace('{attachmentId}', attachment.id)
      .replace(/{\w+}/, () => asText(params?.id ?? null));
    const search = Object.entries(query ?? {})
      .filter(([, value]) => value !== null)
      .map((pair) => pair.map(asText).join('='));
    return caller[method](
      `${address}?${search.join('&')}`,
      body === undefined || method === 'get' ? undefined : JSON.stringify(body),
    );
  }
  return { patient, records, requestFor, send };
}

const NASTY = [
  '',
  '\0',
  '\ud800',
  "'; DROP TABLE slots; --",
  '$1 :id ?',
  'x'.repeat(3000),
  '0000-01-01',
  '9999-12-31T23:59:59Z',
  '2027-02-30',
  -1,
  2 ** 31,
  1e308,
  0.5,
  [],
  [[]],
  { toString: 1 },
  randomUUID(),
];

for (const operation of operations) {
  test(`malformed input to ${operation.method} ${operation.path} gets no 5xx`, async () => {
    const { patient, requestFor, send } = await furnish();
    const sound = requestFor(operation);
    let places = 0;
    JSON.stringify(sound, (key, value) => (places++, value));

    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 2, max: places }),
        fc.oneof(fc.constantFrom(...NASTY), fc.jsonValue({ maxDepth: 2 })),
        async (place, damage) => {
          let seen = 0;
          const damaged = JSON.parse(
            JSON.stringify(sound, (key, value) => (++seen === place ? damage : value)),
          );
          const { status } = await send(
            operation.tags.includes('Clinic') ? clinic : patient,
            operation,
            damaged,
          );
          assert.ok(status < 500, `${JSON.stringify(damaged).slice(0, 500)} ${clinic.log.at(-1)}`);
        },
      ),
      { seed: 1, numRuns: places * 4, unbiased: true, endOnFailure: true },
    );
  });
}

test("to a stranger, a patient's records answer exactly as missing ones do, and show in no list", async () => {
  const { patient, records, requestFor, send } = await furnish();
  const stranger = await clinic.addPatient();
  const { slots, ...theirs } = records;

  for (const operation of operations.filter(
    ({ security, path }) => security[0]?.accessToken && path !== '/auth/logout',
  )) {
    const request = requestFor(operation);
    const answer = await send(stranger, operation, request);
    for (const { id } of [patient, ...Object.values(theirs)])
      assert.ok(!answer.text.includes(id), operation.path);
    if (!operation.path.includes('{') || operation.path.startsWith('/slots')) continue;

    const missing = await send(stranger, operation, { ...request, params: { id: randomUUID() } });
    assert.deepEqual([answer.status, answer.text], [404, missing.text], operation.path);
  }
});

test('a body of millions of values is refused, and without the key it is not read at all', async () => {
  const swarm = `{"items": [${'{},'.repeat(3_000_000)}{}]}`;
  await refused(clinic.put('/clinic/slots', swarm), 'too_large');
  await refused(
    clinic.anyone.put('/clinic/slots', undefined, { 'Content-Length': swarm.length }),
    'unauthenticated',
  );
});

test('the log says who read which record, and holds no medical detail or secret', async () => {
  const { patient, records } = await furnish();
  await fetch(records.payments.sheetUrl);
  const reads = clinic.log
    .map((line) => JSON.parse(line))
    .filter(({ by, route }) => by === patient.id && route === '/results/:id');
  assert.deepEqual(
    reads.map((read) => read.records),
    [[records.results.id]],
  );

  const secrets = [
    ...Object.values(patient.account),
    patient.tokens.accessToken,
    records.payments.sheetUrl.split('/').at(-1),
  ];
  for (const secret of [...secrets, 'Dermatology', 'Amoxicillin', 'cholesterol', 'Testowa'])
    assert.ok(!clinic.log.join().includes(secret), secret);
});
