import { addDays, after, dateIn, DAY, inZone } from '@arnika/rules/time';
import pLimit from 'p-limit';
import { cities, facilities, rotas, types, ZONE } from './catalogue.js';
import { clinicApiAt } from './clinicApi.js';
import { idOf } from './ids.js';
import { anna, lockedOut, occupantOf } from './patients.js';
import { prescriptionsOn } from './prescriptions.js';
import { readOldNews } from './readOldNews.js';
import { resultsOn } from './results.js';
import { scheduleFrom, slotsAt } from './schedule.js';

// doctor, which of their types, days ago
const PAST_VISITS = [
  ['Dr Piotr Żuraw', 0, 160],
  ['Dr Joanna Wrona', 0, 45],
  ['Dr Ewa Sikora', 1, 3],
];

const book = (clinic, patient, slot) =>
  clinic.send('PUT', `appointments/${idOf('visit', slot.id)}`, {
    patientId: patient.id,
    slotId: slot.id,
    actor: 'reception',
  });

const publishForAnna = (clinic, kind, record) =>
  clinic.send('PUT', `${kind}/${record.id}`, { ...record, patientId: anna.id });

// Nobody can book the past, so the server's clock goes back to the eve of each visit.
async function publishPastVisits(clinic, today, clock) {
  for (const [name, typeIndex, daysAgo] of PAST_VISITS) {
    const rota = rotas.find(({ doctor }) => doctor.displayName === name);
    const slot = slotsAt(rota, inZone(`${addDays(today, -daysAgo)} 15:20`, ZONE).toDate())[
      typeIndex
    ];
    await clinic.publish('slots', [slot]);
    const visit = await clock.at(after(slot.startAt, -DAY), () => book(clinic, anna, slot));
    await clinic.send('PATCH', `appointments/${visit.id}`, {
      status: 'completed',
      paymentStatus: 'paid',
    });
  }
}

/** Publishes the demo clinic through the clinic API. A later run adds the new days, and undoes nothing. */
export async function publishDemoClinic(url, clock) {
  const clinic = clinicApiAt(url);
  const today = dateIn(clock.now(), ZONE);
  const isFirstRun = (await clinic.send('GET', 'changes?limit=1')).items.length === 0;
  const { slots, booked } = scheduleFrom(today);

  await clinic.publish('cities', cities);
  await clinic.publish('facilities', facilities);
  await clinic.publish(
    'doctors',
    rotas.map(({ doctor }) => doctor),
  );
  await clinic.publish('consultation-types', types);
  await clinic.publish('patients', [anna, lockedOut, ...booked.map(occupantOf)]);
  await clinic.publish('slots', slots);

  for (const prescription of prescriptionsOn(today))
    await publishForAnna(clinic, 'prescriptions', prescription);
  if (isFirstRun) {
    for (const result of await resultsOn(today)) {
      await clock.at(after(result.takenAt, DAY), () => publishForAnna(clinic, 'results', result));
    }
    await readOldNews(url, after(clock.now(), -7 * DAY));
    await publishPastVisits(clinic, today, clock);
  }

  const fewAtOnce = pLimit(8);
  await Promise.all(booked.map((slot) => fewAtOnce(() => book(clinic, occupantOf(slot), slot))));
}
