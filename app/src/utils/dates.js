import { calendarDate, dateIn, daysBetween, inZone } from '@arnika/rules/time';
import { counted } from './words';

export const hasTime = (value) => String(value).length > 'YYYY-MM-DD'.length;

/** Formats an instant in a zone, or a date as it stands. */
export const format = (value, zone, pattern) =>
  (hasTime(value) ? inZone(value, zone) : calendarDate(value)).format(pattern);

export const timeOf = (instant, zone) => format(instant, zone, 'HH:mm');
export const shortDate = (value, zone) => format(value, zone, 'D MMM YYYY');
export const longDate = (value, zone) => format(value, zone, 'D MMMM YYYY');
export const dayAndTime = (instant, zone) => format(instant, zone, 'ddd D MMM, HH:mm');

export const startOf = (slot, pattern = 'ddd D MMM, HH:mm') =>
  format(slot.startAt, slot.facility.timezone, pattern);

function daysUntil({ startAt, facility: { timezone } }, now) {
  return daysBetween(dateIn(now, timezone), dateIn(startAt, timezone));
}

const NEAR_DAYS = ['Today', 'Tomorrow'];

export function howSoon(slot, now) {
  const days = daysUntil(slot, now);
  return NEAR_DAYS[days] ?? `In ${counted(days, 'day')}`;
}

export const nearStartOf = (slot, now) =>
  `${NEAR_DAYS[daysUntil(slot, now)] ?? startOf(slot, 'ddd D MMM')} ${startOf(slot, 'HH:mm')}`;

export const differsFromPhone = (instant, zone) =>
  inZone(instant, zone).utcOffset() + new Date(instant).getTimezoneOffset() !== 0;

/** By the phone's own clock, with the date unless it is today. */
export function onPhoneClock(instant, now) {
  const local = inZone(instant, 'UTC').local();
  if (local.isSame(now, 'day')) return local.format('HH:mm');
  return local.format(local.isSame(now, 'year') ? 'D MMM, HH:mm' : 'D MMM YYYY, HH:mm');
}
