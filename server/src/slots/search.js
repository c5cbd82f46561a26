import { SEARCH_WINDOW } from '@arnika/rules/booking';
import { DAY } from '@arnika/rules/time';
import { statement } from '../database/statement.js';
import { EARLIEST_FIRST, IS_OFFERED, LOCAL_DAY, wantedRow } from './availability.js';
import { SLOT_COLUMNS, SLOT_JOINS } from './slotColumns.js';

const earliestForEach = (searches) =>
  statement(`
    SELECT ${SLOT_COLUMNS} FROM ${searches}
    CROSS JOIN LATERAL (SELECT * FROM slots slot WHERE ${IS_OFFERED} ${EARLIEST_FIRST} LIMIT 1) slot
    ${SLOT_JOINS} ${EARLIEST_FIRST}`);

export const EARLIEST_SLOT = earliestForEach(wantedRow());

export const EARLIEST_OF_EACH_TYPE = earliestForEach(
  `consultation_types each_type CROSS JOIN ${wantedRow({ typeId: 'each_type.id' })}`,
);

export const EARLIEST_IN_OTHER_CITIES = earliestForEach(
  `(SELECT id FROM cities WHERE id <> $cityId) other CROSS JOIN ${wantedRow({ cityId: 'other.id' })}`,
);

// Patients who lost the same slot together each get another one, without waiting in line.
export const LOCK_EARLIEST_UNLOCKED_SLOT = statement(`
  SELECT slot.id FROM ${wantedRow()}, slots slot WHERE ${IS_OFFERED}
  ${EARLIEST_FIRST} LIMIT 1 FOR NO KEY UPDATE OF slot SKIP LOCKED`);

export const FREE_DAYS = statement(`
  SELECT ${LOCAL_DAY} AS day, count(*)::int AS count
  FROM ${wantedRow()}, slots slot WHERE ${IS_OFFERED} GROUP BY 1 ORDER BY 1`);

// The range is for the index: it holds the whole day in every zone.
const isOn = (day) => `${LOCAL_DAY} = ${day}
  AND slot.start_at BETWEEN ${day} - interval '14 hours' AND ${day} + interval '36 hours'`;

// Counting every day costs as much as there are free slots. This stops once it has enough days.
export const NEXT_FREE_DAYS = statement(`
  SELECT first.day + ahead AS day, count
  FROM (SELECT coalesce($cursor::date, $now::timestamptz::date - 1) AS day) first,
    generate_series(0, ${SEARCH_WINDOW / DAY + 2}) WITH ORDINALITY days (ahead, place),
    LATERAL (SELECT count(*)::int FROM ${wantedRow()}, slots slot
      WHERE ${IS_OFFERED} AND ${isOn('(first.day + ahead)')}) free
  WHERE count > 0 ORDER BY place LIMIT $dayCount::int + 1`);

export const SLOTS_OF_DAY = statement(`
  SELECT ${SLOT_COLUMNS} FROM ${wantedRow()}, slots slot ${SLOT_JOINS}
  WHERE ${IS_OFFERED} AND ${isOn('$day::date')} ${EARLIEST_FIRST}`);
