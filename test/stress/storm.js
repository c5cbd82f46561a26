import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import seedrandom from 'seedrandom';
import { createApiClient } from '../support/apiClient.js';

const pickerFor = (seed) => {
  const random = seedrandom(seed);
  return (options) => options[Math.floor(random() * options.length)];
};

const ACTIONS = [
  'book',
  'book',
  'book',
  'hold',
  'move',
  'move',
  'pay',
  'pay',
  'cancel',
  'watch',
  'renew',
  'clinicCancels',
];

async function actOnce(world, pick) {
  const [patient, slot, { url }, action, outcome] = [
    world.patients,
    world.slots,
    world.servers,
    ACTIONS,
    ['succeeded', 'succeeded', 'failed'],
  ].map(pick);
  const api = createApiClient(url, patient.tokens.accessToken);
  const visit = pick((await api.get('/appointments')).body.items ?? []);
  const ofVisit = `/appointments/${visit?.id}`;

  const { status, body } = await {
    book: () =>
      api.post(
        '/appointments',
        { slotId: slot.id, payAtVisit: false },
        { 'Idempotency-Key': randomUUID() },
      ),
    hold: () => api.post(`/slots/${slot.id}/hold`, { orNext: {} }),
    move: () => api.patch(ofVisit, { slotId: slot.id }),
    pay: () => api.post(`${ofVisit}/payments`),
    cancel: () => api.post(`${ofVisit}/cancel`, { reason: 'Stress' }),
    watch: () =>
      api.post('/slot-watches', {
        cityId: visit.slot.facility.cityId,
        typeId: slot.consultationTypeId,
      }),
    renew: () => api.post('/auth/refresh', patient.tokens),
    clinicCancels: () => world.clinic.amendAtDesk(visit, { status: 'cancelled' }),
  }[visit ? action : 'book']();

  if (status === 201) world.acknowledged.add(body.id);
  const payment = body.payment ?? body;
  if (payment.sheetUrl) {
    world.processor.decide(payment.id, outcome);
    await api.get(`/payments/${payment.id}`);
  }
  return status;
}

const hang = () => new Promise(() => {});
const fail = () => Promise.reject(new Error('Out of order'));

async function disable(outsider, names, fault) {
  const sound = { ...outsider };
  for (const name of names) outsider[name] = fault;
  await pause(300);
  Object.assign(outsider, sound);
}

const faultsOf = (world, pick) => [
  () =>
    world.database.sequelize.query(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'stressed'",
    ),
  () => world.restartSecondServer('SIGKILL'),
  () =>
    disable(
      world.processor,
      ['createCheckout', 'getStatus', 'cancelCheckout', 'refund'],
      pick([hang, fail]),
    ),
  () => disable(world.portal, ['findAccount'], pick([hang, fail])),
  () => disable(world.mailer, ['receive'], pick([hang, fail])),
];

async function followFeed(world) {
  const { body } = await world.clinic.get('/clinic/changes', { cursor: world.cursor, limit: 200 });
  world.feed.push(...(body.items ?? []));
  world.cursor = body.nextCursor ?? world.cursor;
  if (body.items?.length !== 0) await followFeed(world);
}

// Brings the due times forward, rather than waiting out the leases of a killed server.
async function finishBackgroundWork({ database, processor }) {
  const decided = [...processor.checkouts]
    .filter(([, { status }]) => status !== 'pending')
    .map(([id]) => id);
  for (let attempt = 0; attempt < 60; attempt++) {
    const unsettled = await database.Payment.count({ where: { id: decided, status: 'pending' } });
    if (unsettled + (await database.Refund.count({ where: { settledAt: null } })) === 0) return;
    await database.Job.update({ dueAt: new Date() }, { where: { kind: ['payment', 'refund'] } });
    await pause(1000);
  }
}

/** Mixed traffic from 24 clients for `seconds`, while one fault follows another. */
export async function runStorm(world, { seed, seconds }) {
  const end = Date.now() + seconds * 1000;
  async function untilTheEnd(step) {
    for (let turn = 0; Date.now() < end; turn++) await step(turn);
  }

  function client(number) {
    const pick = pickerFor(`${seed} ${number}`);
    return untilTheEnd(async () => {
      // A killed server gives no answer. An undocumented answer, such as a 500, fails an assertion.
      const outcome = await actOnce(world, pick).catch((error) =>
        error.code === 'ERR_ASSERTION' ? `wrong: ${error.message}` : 'no answer',
      );
      world.statuses[outcome] = (world.statuses[outcome] ?? 0) + 1;
    });
  }

  const faults = faultsOf(world, pickerFor(seed));
  await Promise.all([
    ...Array.from({ length: 24 }, (_, number) => client(number)),
    untilTheEnd((turn) => pause(400).then(faults[turn % faults.length])),
    untilTheEnd(() => pause(50).then(() => followFeed(world))),
  ]);
  await finishBackgroundWork(world);
  await followFeed(world);
}
