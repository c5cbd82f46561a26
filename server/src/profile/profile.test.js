import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@arnika/rules/time';
import { clinicForThisFile, february, invalidFields, ok } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const profileOf = (patient) => ok(patient.get('/profile'));
const subjectsTo = (address) => clinic.mailTo(address).map(({ subject }) => subject);
const confirm = async (link) => (await fetch(link, { method: 'POST' })).status;

async function askFor(patient, email) {
  await ok(patient.patch('/profile', { email }));
  await clinic.settle();
  return clinic
    .mailTo(email)
    .at(-1)
    .text.match(/http\S+/)[0];
}

test('a bad field is named, and nothing is saved', async () => {
  const patient = await clinic.addPatient({ postalCode: '00-950' });
  const before = await profileOf(patient);
  assert.deepEqual(
    await invalidFields(patient.patch('/profile', { street: 'Nowa 1', phone: '12ab', email: '' })),
    ['phone', 'email'],
  );
  assert.deepEqual(await invalidFields(patient.patch('/profile', { country: 'GB' })), [
    'postalCode',
  ]);
  assert.deepEqual(await profileOf(patient), before);
});

test('a new phone number reaches upcoming calls, the clinic and the old mailbox', async () => {
  const patient = await clinic.addPatient();
  const call = await ok(
    clinic.bookAtDesk(
      patient,
      await (await clinic.addTown({ type: { mode: 'telephone' } })).addSlot(february(4)),
    ),
  );
  for (const phone of ['0048 (601) 200-300', '601200300'])
    await ok(patient.patch('/profile', { phone }));
  await clinic.settle();

  assert.equal((await patient.reread(call)).callbackPhone, '+48601200300');
  assert.deepEqual(subjectsTo(patient.record.email), ['Your phone number was changed']);
  const { type, data } = (await ok(clinic.get('/clinic/changes'))).items.at(-1);
  assert.deepEqual([type, data.phone], ['patient.contact_changed', '+48601200300']);
});

test('a new e-mail address counts only once the button behind its link is pressed', async () => {
  const patient = await clinic.addPatient();
  const link = await askFor(patient, "o'new&@example.com");
  assert.match(await (await fetch(link)).text(), /o&#39;new&amp;@example.com/);
  const emails = () => profileOf(patient).then(({ email, pendingEmail }) => [email, pendingEmail]);
  assert.deepEqual(await emails(), [patient.record.email, "o'new&@example.com"]);

  assert.deepEqual([await confirm(link), await confirm(link)], [200, 404]);
  assert.deepEqual(await emails(), ["o'new&@example.com", null]);
  await clinic.settle();
  assert.deepEqual(subjectsTo(patient.record.email), ['Your e-mail address was changed']);
});

test('a link dies with a newer request, and after 24 hours', async () => {
  const patient = await clinic.addPatient();
  const [older, newer] = [
    await askFor(patient, 'one@example.com'),
    await askFor(patient, 'two@example.com'),
  ];
  assert.equal(await confirm(older), 404);
  clinic.clock.advance(DAY);
  assert.equal(await confirm(newer), 404);
});

test("publishing a patient again keeps their own edit, unless the clinic's is later", async () => {
  const patient = await clinic.addPatient();
  await ok(patient.patch('/profile', { phone: '+48601200300' }));
  async function publish(contactUpdatedAt) {
    await clinic.publish('patients', { ...patient.record, street: 'Nowa 1', contactUpdatedAt });
    return profileOf(patient).then(({ phone, street }) => [phone, street]);
  }
  assert.deepEqual(await publish(), ['+48601200300', 'Nowa 1']);
  assert.deepEqual(await publish(clinic.clock.in(-MINUTE)), ['+48601200300', 'Nowa 1']);
  assert.deepEqual(await publish(clinic.clock.in(MINUTE)), ['+48600100200', 'Nowa 1']);
});
