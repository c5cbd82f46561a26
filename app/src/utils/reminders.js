import { isActive } from '@arnika/rules/booking';
import { after, HOUR, inZone } from '@arnika/rules/time';
import { dayAndTime, startOf } from './dates';

const NOTICE = 2 * HOUR;
const [FIRST_WAKING_HOUR, EVENING_HOUR] = [8, 19];

function beforeNight(instant, zone) {
  const local = inZone(instant, zone);
  return local.hour() >= FIRST_WAKING_HOUR
    ? instant
    : local.subtract(1, 'day').hour(EVENING_HOUR).startOf('hour').toDate();
}

/** One reminder while the visit can still be cancelled, and one shortly before it. Neither is medical. */
export function remindersOf(visit, now) {
  if (!isActive(visit) || visit.payBy) return [];
  const { slot, changeableUntil } = visit;
  const { timezone } = slot.facility;
  const about = { title: `Your visit is on ${startOf(slot)}`, data: { visitId: visit.id } };

  return [
    {
      ...about,
      at: beforeNight(after(changeableUntil, -NOTICE), timezone),
      body: `You can move or cancel it until ${dayAndTime(changeableUntil, timezone)}.`,
    },
    { ...about, at: after(slot.startAt, -NOTICE), body: 'It starts in two hours.' },
  ].filter(({ at }) => at > now);
}
