import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clinicForThisFile, february, invalidFields, ok } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const put = (kind, ...items) => clinic.put(`/clinic/${kind}`, { items });

test('cities with a facility are listed in the order of the alphabet', async () => {
  for (const name of ['Wrocław', 'Łódź', 'Kraków']) await clinic.addTown({ name });
  await clinic.publish('cities', { name: 'No facility yet' });
  const cities = await (await clinic.addPatient()).list('/cities');
  assert.deepEqual(
    cities.map(({ name }) => name),
    ['Kraków', 'Łódź', 'Wrocław'],
  );
});

test('a type is offered where it is named and where it has had a slot', async () => {
  const [town, patient] = [await clinic.addTown(), await clinic.addPatient()];
  await clinic.addType({ specialty: 'Offered nowhere' });
  const cardiology = await clinic.addType({ specialty: 'Cardiology' });
  const slot = await town.addSlot(february(3), { consultationTypeId: cardiology.id });
  const offered = async () =>
    (await patient.list('/consultation-types', town.search)).map((type) => [
      type.specialty,
      type.earliest?.id,
    ]);

  assert.deepEqual(await offered(), [
    ['Cardiology', slot.id],
    ['Dermatology', undefined],
  ]);
  await ok(clinic.delete(`/clinic/slots/${slot.id}`));
  assert.deepEqual(await offered(), [
    ['Cardiology', undefined],
    ['Dermatology', undefined],
  ]);
});

test("a facility's slots follow it to another city and zone", async () => {
  const [town, other, patient] = [
    await clinic.addTown(),
    await clinic.addTown(),
    await clinic.addPatient(),
  ];
  const slot = await town.addSlot(february(3, '09:00'));
  await ok(
    put('facilities', { ...town.facility, cityId: other.city.id, timezone: 'Europe/London' }),
  );

  assert.equal(await patient.earliest(town.search), null);
  const moved = await patient.earliest({ ...town.search, cityId: other.city.id, until: '08:30' });
  assert.equal(moved.id, slot.id);
});

test('a bad item is named, and nothing of its call is stored', async () => {
  const { facility, type, city } = await clinic.addTown();
  const good = { ...facility, id: randomUUID() };
  assert.deepEqual(
    await invalidFields(put('facilities', good, { ...facility, cityId: randomUUID() })),
    ['items.1.cityId'],
  );
  assert.deepEqual(await invalidFields(put('facilities', good, { ...facility, timezone: 'CET' })), [
    'items.1.timezone',
  ]);
  assert.deepEqual(
    await invalidFields(put('facilities', good, { ...good, id: good.id.toUpperCase() })),
    ['items.1.id'],
  );
  assert.deepEqual(await invalidFields(put('cities', { ...city, name: 'a\0b' })), ['items.0.name']);
  assert.deepEqual(
    await invalidFields(put('consultation-types', { ...type, priceMinor: 199.99 })),
    ['items.0.priceMinor'],
  );
  assert.equal(await clinic.database.Facility.findByPk(good.id), null);
});

test("a patient's contact details are tidied, and a login belongs to one patient", async () => {
  const patient = await clinic.addPatient({
    country: 'pl',
    phone: '600 100-200',
    postalCode: '00950',
    email: ' anna@example.com ',
    street: '',
  });
  const { country, phone, postalCode, email, street } = await ok(patient.get('/profile'));
  assert.deepEqual(
    [country, phone, postalCode, email, street],
    ['PL', '+48600100200', '00-950', 'anna@example.com', null],
  );

  assert.deepEqual(await invalidFields(put('patients', { ...patient.record, phone: '12ab' })), [
    'items.0.phone',
  ]);
  assert.deepEqual(await invalidFields(put('patients', { ...patient.record, id: randomUUID() })), [
    'items.0.identityId',
  ]);
});
