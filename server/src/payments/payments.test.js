import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '@arnika/rules/time';
import { moneyOf } from '@arnika/test/ledger';
import { clinicForThisFile, february, ok, refused } from '@arnika/test/serverTest';

const clinic = await clinicForThisFile();
const down = () => Promise.reject(new Error('down'));

async function wait(milliseconds) {
  clinic.clock.advance(milliseconds);
  await clinic.settle();
}

async function booked(mode = 'in_person') {
  const town = await clinic.addTown({ type: { mode } });
  const [patient, other] = await clinic.addPatients(2);
  const visit = await ok(patient.book(await town.addSlot(february(4)), { payAtVisit: false }));

  async function finish(payment, outcome = 'succeeded') {
    clinic.processor.decide(payment.id, outcome);
    return ok(patient.get(`/payments/${payment.id}`));
  }
  const start = () => ok(patient.startPayment(visit));
  const state = () =>
    patient.reread(visit).then(({ status, paymentStatus }) => `${status} ${paymentStatus}`);
  return {
    town,
    patient,
    other,
    visit,
    start,
    finish,
    state,
    pay: () => start().then(finish),
    money: () => moneyOf(clinic, visit),
  };
}

test('one payment is pending at a time, a decline leaves the visit unpaid, and a success pays it', async () => {
  const { patient, visit, start, finish, state, pay } = await booked();
  const [first, again] = await Promise.all([start(), start()]);
  assert.deepEqual([again.id, await state()], [first.id, 'booked pending']);

  assert.deepEqual(
    [(await finish(first, 'failed')).status, await state()],
    ['failed', 'booked unpaid'],
  );
  assert.deepEqual([(await pay()).status, await state()], ['succeeded', 'booked paid']);
  await refused(patient.startPayment(visit), 'nothing_to_pay');
  assert.deepEqual(await patient.news(), ['Payment failed', 'Payment received']);
});

test('the sheet needs no token, names nothing medical, proves nothing, and expires', async () => {
  const { start, state } = await booked();
  const { id, sheetUrl } = await start();
  const page = await (await fetch(sheetUrl)).text();
  assert.match(page, new RegExp(`200\\szł.*test-processor/${id}`, 's'));
  assert.doesNotMatch(page, /Dermatology|Wrona|Anna/);

  await fetch(`${sheetUrl}/return?status=succeeded`);
  assert.equal(await state(), 'booked pending');
  await wait(30 * MINUTE);
  assert.deepEqual(
    [(await fetch(sheetUrl)).status, await state(), clinic.processor.checkouts.get(id).status],
    [404, 'booked unpaid', 'failed'],
  );
});

test('a payment is settled within 30 seconds after the app has gone', async () => {
  const { start, state } = await booked();
  const { id } = await start();
  await wait(0);
  clinic.processor.decide(id, 'succeeded');
  await wait(30 * SECOND);
  assert.equal(await state(), 'booked paid');
});

test('pay 200, move to 200, then to 250, cancel: charges of 200 and 50, and 250 refunded once', async (t) => {
  const { town, patient, visit, pay, finish, state, money } = await booked();
  await pay();
  assert.equal((await patient.move(visit, await town.addSlot(february(5)))).status, 200);
  const dearer = await patient.move(visit, await town.addSlot(february(6), { priceMinor: 25000 }));
  assert.equal(dearer.status, 202);
  await finish(dearer.body.payment);
  assert.equal((await patient.reread(visit)).slot.startAt, february(6));

  t.mock.method(clinic.processor, 'refund', down, { times: 2 });
  await Promise.all([ok(patient.cancel(visit)), ok(patient.cancel(visit))]);
  await wait(0);
  assert.deepEqual(
    [await state(), (await patient.reread(visit)).refundDueMinor],
    ['cancelled paid', 25000],
  );
  await wait(5 * SECOND);
  assert.deepEqual(
    [await state(), await money()],
    ['cancelled refunded', { charges: [20000, 5000], refunded: 25000 }],
  );
});

test('a dearer slot is protected for ten minutes, through Back and other holds, and the old one is kept', async () => {
  const { town, patient, other, visit, pay } = await booked();
  await pay();
  const dearer = await town.addSlot(february(6), { priceMinor: 25000 });
  const moving = { appointmentId: visit.id };
  await ok(patient.hold(dearer, moving));
  const { payment } = await ok(patient.move(visit, dearer));

  await ok(patient.hold(dearer, moving));
  await ok(patient.delete(`/slots/${dearer.id}/hold`));
  await ok(patient.hold(await town.addSlot(february(9))));
  assert.equal((await ok(patient.move(visit, dearer))).payment.id, payment.id);
  for (const slot of [dearer, visit.slot]) await refused(other.hold(slot), 'slot_unavailable');

  await wait(10 * MINUTE);
  await ok(other.book(dearer));
  const { slotId, paymentStatus, pendingPaymentId } = await patient.reread(visit);
  assert.deepEqual([slotId, paymentStatus, pendingPaymentId], [visit.slotId, 'paid', null]);
});

test('a difference whose slot the clinic changed meanwhile is refunded, and the visit stays', async () => {
  const { town, patient, other, visit, pay, finish, money } = await booked();
  await pay();
  const dearer = await town.addSlot(february(6), { priceMinor: 25000 });
  const { payment } = await ok(patient.move(visit, dearer));
  await town.addSlot(february(9), { id: dearer.id, priceMinor: 25000 });
  await finish(payment);
  await wait(0);
  assert.deepEqual(await money(), { charges: [20000, 5000], refunded: 5000 });
  await refused(other.book(visit.slot), 'slot_unavailable');
});

test("a cheaper slot refunds the difference, and the clinic's own move costs nothing more", async () => {
  const { town, patient, visit, pay, state, money } = await booked();
  await pay();
  await ok(patient.move(visit, await town.addSlot(february(5), { priceMinor: 15000 })));
  await ok(
    clinic.bookAtDesk(patient, await town.addSlot(february(6), { priceMinor: 30000 }), {
      id: visit.id,
    }),
  );
  await wait(0);
  assert.deepEqual(
    [await state(), await money()],
    ['rescheduled paid', { charges: [20000], refunded: 5000 }],
  );
});

test('open the sheet at 200, close it, move to 250, pay: one charge, of 250', async () => {
  const { town, patient, visit, start, pay, finish, money } = await booked();
  const abandoned = await start();
  await ok(patient.move(visit, await town.addSlot(february(5), { priceMinor: 25000 })));
  await wait(0);
  await pay();
  await finish(abandoned);
  assert.deepEqual(await money(), { charges: [25000], refunded: 0 });
});

test('an unpaid telephone booking ends after 30 minutes, however it is moved or retried', async () => {
  const { town, patient, other, visit, start, state } = await booked('telephone');
  assert.equal(visit.payBy, clinic.clock.in(30 * MINUTE));
  await wait(29 * MINUTE);
  const moved = await ok(patient.move(visit, await town.addSlot(february(1, '15:00'))));
  await start();
  await wait(MINUTE);
  assert.deepEqual(
    [await state(), await patient.news()],
    ['cancelled unpaid', ['Your booking was cancelled']],
  );
  assert.equal((await other.earliest(town.search)).id, moved.slotId);
});

test('a telephone payment made by minute 30 keeps the visit; one that lands at minute 31 is refunded', async (t) => {
  const [prompt, late] = [await booked('telephone'), await booked('telephone')];
  t.mock.method(clinic.processor, 'cancelCheckout', async () => {});
  await wait(29 * MINUTE);
  const payments = [await prompt.start(), await late.start()];
  for (const { id } of payments) {
    clinic.processor.decide(id, 'succeeded');
    await wait(MINUTE);
  }
  assert.deepEqual(
    [await prompt.state(), await late.state()],
    ['booked paid', 'cancelled refunded'],
  );
});

test('money taken at the desk is not refunded online, and an online payment on top of it is', async () => {
  const { patient, visit, start, finish, money } = await booked();
  const payment = await start();
  await ok(clinic.amendAtDesk(visit, { paymentStatus: 'paid' }));
  await finish(payment);
  await ok(patient.cancel(visit));
  await wait(0);
  assert.deepEqual(
    [await money(), (await patient.reread(visit)).deskMinor],
    [{ charges: [20000], refunded: 20000 }, 20000],
  );
});
