import assert from 'node:assert/strict';
import { test } from 'node:test';
import { after, DAY, HOUR, MINUTE, SECOND } from '@arnika/rules/time';
import { clinicForThisFile, february, idsOf, ok, refused } from '@arnika/test/serverTest';
import pg from 'pg';

const clinic = await clinicForThisFile();
const arrive = async () => [await clinic.addTown(), ...(await clinic.addPatients(2))];
const watch = (patient, town, fields) =>
  patient.post('/slot-watches', { ...town.search, ...fields });

/** The slots that the patient has been told of, once `wait` has passed. */
async function toldOf(patient, wait = 0) {
  clinic.clock.advance(wait);
  await clinic.settle();
  const notifications = await patient.list('/notifications');
  return notifications.map(({ body }) => body.match(/\d+ \w+ at \d\d:\d\d/)[0]).reverse();
}

test('a published slot that passes the filters notifies and mails, and is not booked', async () => {
  const [town, anna] = await arrive();
  const { id } = await ok(
    watch(anna, town, { from: '17:00', weekdays: [3, 4], before: february(10) }),
  );
  await town.addSlots(february(3, '09:00'), february(2, '18:00'), february(10, '18:00'));
  assert.deepEqual(await toldOf(anna), []);

  await town.addSlot(february(4, '18:00'));
  assert.deepEqual(await toldOf(anna), ['4 February at 18:00']);
  const [{ type, targetId }] = await anna.list('/notifications');
  assert.deepEqual([type, targetId], ['slot', id]);
  const [mail] = clinic.mailTo(anna.record.email);
  assert.doesNotMatch(mail.subject + mail.text, /Dermatolog|Wrona|Wola/);
  assert.deepEqual(await anna.list('/appointments'), []);
});

test("a freed hour notifies, under the doctor's other type too", async () => {
  const [town, anna, bruno] = await arrive();
  await town.addSlot(february(4, '09:00'));
  const scan = await town.addSlot(february(4, '09:10'), {
    consultationTypeId: (await clinic.addType()).id,
  });
  const visit = await ok(bruno.book(scan));
  await ok(watch(anna, town));
  assert.deepEqual(await toldOf(anna), []);

  await ok(bruno.cancel(visit));
  assert.deepEqual(await toldOf(anna), ['4 February at 09:00']);
});

test('a patient is told once a slot, and at most once an hour', async () => {
  const [town, anna, bruno] = await arrive();
  await ok(watch(anna, town));
  const [first] = await town.addSlots(february(10), february(11), february(12));
  assert.equal((await toldOf(anna)).length, 1);

  await town.addSlot(february(9));
  assert.equal((await toldOf(anna, 59 * MINUTE)).length, 1);
  assert.deepEqual(await toldOf(anna, MINUTE), ['10 February at 09:00', '9 February at 09:00']);

  await ok(bruno.cancel(await ok(bruno.book(first))));
  assert.equal((await toldOf(anna, 3 * HOUR)).length, 2);
});

test('slots that were free when the watch began are no news, even at a new price', async () => {
  const [town, anna] = await arrive();
  const [slot] = await town.addSlots(february(3), february(4));
  await ok(watch(anna, town));
  await clinic.publish('slots', { ...slot, priceMinor: 100 });
  assert.deepEqual(await toldOf(anna, 2 * HOUR), []);
});

test('a held slot is announced once its hold is released', async () => {
  const [town, anna, bruno] = await arrive();
  const slot = await town.addSlot(february(3));
  await ok(bruno.hold(slot));
  await ok(watch(anna, town));
  assert.deepEqual(await toldOf(anna), []);

  await ok(bruno.delete(`/slots/${slot.id}/hold`));
  assert.deepEqual(await toldOf(anna, 5 * SECOND), ['3 February at 09:00']);
});

test('a slot is announced when it comes within the 90 days', async () => {
  const [town, anna] = await arrive();
  await ok(watch(anna, town));
  await town.addSlot(clinic.clock.in(91 * DAY));
  assert.equal((await toldOf(anna)).length, 0);
  assert.equal((await toldOf(anna, DAY)).length, 1);
});

test('booking turns a watch into one for an earlier slot, which follows the visit', async () => {
  const [town, anna] = await arrive();
  await ok(watch(anna, town));
  const visit = await ok(anna.book(await town.addSlot(february(10))));
  const terms = async () =>
    (await anna.list('/slot-watches')).map(({ appointmentId, before, endsAt }) => [
      appointmentId,
      before,
      endsAt,
    ]);
  assert.deepEqual(await terms(), [[visit.id, february(10), february(9)]]);

  await ok(anna.move(visit, await town.addSlot(february(12))));
  assert.deepEqual(await terms(), [[visit.id, february(12), february(11)]]);
  assert.deepEqual(await toldOf(anna), [], 'the slot that she gave up is no news');

  await town.addSlots(february(12, '08:00'), february(13));
  assert.deepEqual(await toldOf(anna), ['12 February at 08:00']);
  await ok(anna.cancel(visit));
  assert.deepEqual(await terms(), []);
});

test('a watch ends when its visit can no longer be moved, or after 90 days', async () => {
  const [town, anna, bruno] = await arrive();
  const visit = await ok(anna.book(await town.addSlot(february(4))));
  await refused(watch(bruno, town, { appointmentId: visit.id }), 'not_found');
  await ok(watch(anna, town, { appointmentId: visit.id }));
  const open = await ok(watch(anna, town));

  clinic.clock.set(february(3, '09:01'));
  assert.deepEqual(idsOf(await anna.list('/slot-watches')), [open.id]);
  await refused(watch(anna, town, { appointmentId: visit.id }), 'past_cutoff');
  clinic.clock.advance(88 * DAY);
  await town.addSlot(clinic.clock.in(DAY));
  assert.deepEqual([await anna.list('/slot-watches'), await toldOf(anna)], [[], []]);
});

test('a patient has five watches, counts a repeated one once, and can stop only their own', async () => {
  const [town, anna, bruno] = await arrive();
  const answers = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((day) => watch(anna, town, { weekdays: [day] })),
  );
  assert.equal(answers.filter(({ body }) => body.code === 'too_many_watches').length, 2);

  const [{ id, weekdays }] = await anna.list('/slot-watches');
  assert.equal((await ok(watch(anna, town, { weekdays }))).id, id);
  await refused(bruno.delete(`/slot-watches/${id}`), 'not_found');
  await ok(anna.delete(`/slot-watches/${id}`));
  assert.equal((await anna.list('/slot-watches')).length, 4);
});

test('publishing 10,000 slots to 100 watchers costs no query a slot or a watch', async (t) => {
  const town = await clinic.addTown();
  const watchers = await clinic.addPatients(100);
  await Promise.all(watchers.map((patient) => ok(watch(patient, town))));
  await clinic.settle();

  const queries = t.mock.method(pg.Client.prototype, 'query');
  await town.addSlots(
    ...Array.from({ length: 10_000 }, (_, n) => after(february(3), n * 10 * MINUTE)),
  );
  await clinic.sweep.runDue();
  assert.ok(queries.mock.callCount() < 50, `${queries.mock.callCount()} queries`);
  assert.equal(
    await clinic.database.Notification.count({ where: { patientId: idsOf(watchers) } }),
    100,
  );
});
