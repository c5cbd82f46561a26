import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clinicForThisFile, february, invalidFields, ok, refused } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const arrive = async () => [await clinic.addTown(), await clinic.addPatient()];
const AS_WEB_PORTAL = { actor: undefined };

test('reception is exempt from lead time and limits, and the web portal is not', async () => {
  const [town, patient] = await arrive();
  const slots = await town.addSlots(
    ...['09:10', '10:00', '12:00', '13:00', '14:00', '15:00'].map((time) => february(1, time)),
  );
  await refused(clinic.bookAtDesk(patient, slots[0], AS_WEB_PORTAL), 'slot_unavailable');
  for (const slot of slots) await ok(clinic.bookAtDesk(patient, slot));

  const [visit] = await patient.list('/appointments');
  await refused(
    clinic.amendAtDesk(visit, { status: 'cancelled', ...AS_WEB_PORTAL }),
    'past_cutoff',
  );
  const sameHour = await (await clinic.addTown()).addSlot(february(1, '10:00'));
  await refused(clinic.bookAtDesk(patient, sameHour), 'overlaps_visit');
});

test('reception books a telephone consultation, with a number to ring', async () => {
  const slot = await (await clinic.addTown({ type: { mode: 'telephone' } })).addSlot(february(3));
  await refused(
    clinic.bookAtDesk(await clinic.addAccount({ phone: null }), slot),
    'phone_required',
  );
  const { callbackPhone, payBy } = await ok(clinic.bookAtDesk(await clinic.addAccount(), slot));
  assert.deepEqual([callbackPhone, payBy], ['+48600100200', null]);
});

test("the clinic's move and cancellation each notify and mail once, with no medical detail", async () => {
  const [town, patient] = await arrive();
  const [first, second] = await town.addSlots(february(1, '12:00'), february(1, '15:00'));
  const visit = await ok(patient.book(first));
  for (let repeat = 0; repeat < 2; repeat++)
    await ok(clinic.bookAtDesk(patient, second, { id: visit.id }));
  clinic.clock.advance(1);
  for (let repeat = 0; repeat < 2; repeat++)
    await ok(
      clinic.amendAtDesk(visit, { status: 'cancelled', reason: 'The dermatologist is ill' }),
    );
  await clinic.settle();

  const notifications = await patient.list('/notifications');
  assert.deepEqual(
    notifications.map(({ title, targetId }) => [title, targetId]),
    [
      ['The clinic cancelled your visit', visit.id],
      ['The clinic moved your visit', visit.id],
    ],
  );
  const mail = clinic.mailTo(patient.record.email);
  assert.equal(mail.length, 2);
  assert.match(mail[0].text, /Monday 1 February at 15:00/);
  assert.doesNotMatch(JSON.stringify([mail, notifications]), /dermatolog|Wrona|Wola/i);

  await refused(
    (await clinic.addPatient()).post(`/notifications/${notifications[0].id}/read`),
    'not_found',
  );
  await ok(patient.post(`/notifications/${notifications[0].id}/read`));
  assert.equal((await ok(patient.get('/home'))).unreadNotifications, 1);
});

test('reception closes a visit and records payment at the desk', async () => {
  const [town, patient] = await arrive();
  const visit = await ok(patient.book(await town.addSlot(february(3))));
  assert.equal((await ok(clinic.amendAtDesk(visit, { status: 'no_show' }))).status, 'no_show');
  const closed = await ok(
    clinic.amendAtDesk(visit, { status: 'completed', paymentStatus: 'paid' }),
  );

  assert.deepEqual(
    [closed.status, closed.paymentStatus, closed.paidMinor],
    ['completed', 'paid', 20000],
  );
  await refused(patient.cancel(visit), 'not_active');
});

test('a visit never changes its patient, and a repeated call does not revive it', async () => {
  const [town, patient] = await arrive();
  const slot = await town.addSlot(february(3));
  const { id } = await ok(clinic.bookAtDesk(patient, slot));
  await refused(clinic.bookAtDesk(await clinic.addAccount(), slot, { id }), 'patient_changed');
  assert.deepEqual(await invalidFields(clinic.bookAtDesk({ id: randomUUID() }, slot)), [
    'patientId',
  ]);

  await ok(patient.cancel({ id }));
  await refused(clinic.bookAtDesk(patient, slot, { id }), 'not_active');
  await refused(clinic.amendAtDesk({ id }, { status: 'completed' }), 'not_active');
});
