import { addDays, after, calendarDate, inZone, MINUTE } from '@arnika/rules/time';
import { rotas, ZONE } from './catalogue.js';
import { chanceOf, idOf } from './ids.js';

const SHIFT_STARTS = ['08:00', '12:00', '16:30'];
const SHIFT_MINUTES = 180;
const PROFESSOR_SURCHARGE = 8000;

/** One hour of a doctor's time, as a slot of each type that they offer. */
export function slotsAt({ doctor, facilityId, types }, startAt) {
  return types.map((type) => ({
    id: idOf(doctor.id, type.id, startAt.toISOString()),
    facilityId,
    doctorId: doctor.id,
    consultationTypeId: type.id,
    startAt,
    endAt: after(startAt, type.durationMin * MINUTE),
    priceMinor: doctor.displayName.startsWith('Prof.')
      ? type.priceMinor + PROFESSOR_SURCHARGE
      : null,
  }));
}

function shiftOf(rota, rotaIndex, date) {
  const weekday = calendarDate(date).isoWeekday();
  const isInternist = rota.doctor.specialty === 'Internist';
  const works = isInternist ? weekday <= 6 : weekday <= 5 && (weekday + rotaIndex) % 2 === 0;
  if (!works) return [];

  const opening = inZone(`${date} ${SHIFT_STARTS[(weekday + rotaIndex) % 3]}`, ZONE).toDate();
  const [{ durationMin }] = rota.types;
  return Array.from({ length: SHIFT_MINUTES / durationMin }, (_, turn) =>
    slotsAt(rota, after(opening, turn * durationMin * MINUTE)),
  );
}

/** The slots of the next 90 days, and those among them that other patients have booked. */
export function scheduleFrom(today) {
  const [slots, booked] = [[], []];
  for (let day = 0; day <= 90; day++) {
    const shareBooked = 0.8 - day / 12;
    for (const hour of rotas.flatMap((rota, index) => shiftOf(rota, index, addDays(today, day)))) {
      slots.push(...hour);
      if (chanceOf(hour[0].id) < shareBooked) booked.push(hour[0]);
    }
  }
  return { slots, booked };
}
