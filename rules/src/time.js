// The smaller build keeps 580 KB out of the app. time.test.js fails a year before its data ends.
import moment from 'moment-timezone/builds/moment-timezone-with-data-1970-2030.js';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const ISO_DATE = 'YYYY-MM-DD';

/** Adds elapsed time, so a change of the clocks moves no deadline. */
export const after = (instant, milliseconds) =>
  new Date(new Date(instant).getTime() + milliseconds);

/** An instant, or a wall time such as "2027-02-10 09:00", as a moment in a zone. */
export const inZone = (time, zone) => moment.tz(time, zone);

/** A date with no time. It is read in UTC so that no zone can shift it. */
export const calendarDate = (date) => moment.utc(date, ISO_DATE);

export const dateIn = (instant, zone) => inZone(instant, zone).format(ISO_DATE);

export const addDays = (date, days) => calendarDate(date).add(days, 'days').format(ISO_DATE);

export const daysBetween = (firstDate, secondDate) =>
  calendarDate(secondDate).diff(calendarDate(firstDate), 'days');

/** A zone's IANA spelling, or null. PostgreSQL reads "CET" as a fixed offset, so that is refused. */
export function zoneName(text) {
  const name = moment.tz.zone(text)?.name;
  return name === 'UTC' || name?.includes('/') ? name : null;
}
