import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@arnika/rules/time';
import { moneyFaults } from '@arnika/test/ledger';
import { clinicForThisFile, february } from '@arnika/test/serverTest';
import fc from 'fast-check';

const clinic = await clinicForThisFile();
const { processor } = clinic;

// A call fails before it reaches the processor, or after the processor has acted on it.
function makeProcessorFlaky(t) {
  const faults = fc.sample(fc.constantFrom('none', 'none', 'none', 'before', 'after'), {
    seed: 2,
    numRuns: 5000,
    unbiased: true,
  });
  for (const name of ['createCheckout', 'getStatus', 'cancelCheckout', 'refund']) {
    const works = processor[name];
    t.mock.method(processor, name, async (request) => {
      const fault = faults.pop();
      const answer = fault !== 'before' && (await works(request));
      if (fault !== 'none') throw new Error('flaky');
      return answer;
    });
  }
}

const ACTIONS = [
  'pay',
  'pay',
  'pay',
  'approve',
  'approve',
  'approve',
  'decline',
  'move',
  'move',
  'move',
  'clinicMove',
  'desk',
  'cancel',
  'wait',
];
const steps = fc.record({ action: fc.constantFrom(...ACTIONS), pick: fc.nat(99) });

async function liveThrough(history, index) {
  const town = await clinic.addTown({ type: { mode: index % 2 ? 'telephone' : 'in_person' } });
  const patient = await clinic.addPatient();
  const slots = await clinic.publishAll(
    'slots',
    [200, 200, 250, 150, 300, 0].map((price, day) =>
      town.slotAt(february(10 + day), { priceMinor: price * 100 }),
    ),
  );
  const payments = [];
  let visit;

  async function decide(payment, outcome) {
    if (!payment) return;
    processor.decide(payment.id, outcome);
    await patient.get(`/payments/${payment.id}`);
  }

  for (const { action, pick } of history) {
    const slot = slots[pick % slots.length];
    if (!visit?.id || (await patient.reread(visit)).status === 'cancelled')
      visit = (await patient.book(slot, { payAtVisit: false })).body;
    const act = {
      pay: () => patient.startPayment(visit),
      approve: () => decide(payments.at(pick < 70 ? -1 : -2), 'succeeded'),
      decline: () => decide(payments.at(-1), 'failed'),
      move: () => patient.move(visit, slot),
      clinicMove: () => clinic.bookAtDesk(patient, slot, { id: visit.id }),
      desk: () => clinic.amendAtDesk(visit, { paymentStatus: pick < 80 ? 'paid' : 'not_required' }),
      cancel: () => patient.cancel(visit),
      wait: () => clinic.clock.advance((pick / 4) * MINUTE),
    }[action];

    const [answer] = await Promise.all([act(), pick % 2 && clinic.sweep.runDue()]);
    const payment = answer?.body.payment ?? answer?.body;
    if (payment?.sheetUrl) payments.push(payment);
  }
}

test('after random payments, moves, cancellations, expiries and faults, every charge is kept rightly or refunded once', async (t) => {
  makeProcessorFlaky(t);
  const histories = fc.sample(fc.array(steps, { minLength: 25, maxLength: 25 }), {
    seed: 1,
    numRuns: 16,
    unbiased: true,
  });
  for (const [index, history] of histories.entries()) await liveThrough(history, index);

  t.mock.restoreAll();
  for (let hour = 0; hour < 3; hour++) {
    clinic.clock.advance(HOUR);
    await clinic.settle();
  }

  assert.deepEqual(await moneyFaults(clinic), []);
  assert.ok(processor.refunds.size >= 10, `Only ${processor.refunds.size} refunds were exercised`);
  assert.equal(await clinic.database.Payment.count({ where: { status: 'pending' } }), 0);
  assert.equal(await clinic.database.Appointment.max('payBy'), null);
});
