import { WATCH_QUIET_TIME } from '@arnika/rules/booking';
import { after, HOUR, SECOND } from '@arnika/rules/time';
import { statement } from '../database/statement.js';
import { schedule } from '../jobs/schedule.js';
import { inWords, notifyAndMail } from '../notifications/notify.js';
import {
  EARLIEST_FIRST,
  IS_OF_CITY_AND_TYPE,
  IS_OFFERED,
  LOCAL_DAY,
  PASSES_FILTERS,
} from '../slots/availability.js';

// One job checks all the watches of a city and type in one query, however many slots opened.

// A hold ends unannounced, so a slot that is held is looked at again soon.
const RECHECK_HELD = 5 * SECOND;
// Slots also enter the search window as time passes.
const RECHECK_ANYWAY = HOUR;

const IS_LIVE_HERE = `
  wanted.city_id = $cityId AND wanted.type_id = $typeId AND wanted.ends_at > $now`;

const IS_NEWS = `
  slot.start_at < coalesce(wanted.before, 'infinity')
  AND slot.opened_at > wanted.seen_at AND slot.id <> ALL (wanted.told_slot_ids)`;

const TAKE_NEWS = statement(`
  UPDATE watches
  SET told_slot_ids = watches.told_slot_ids || slot.id, seen_at = now(), quiet_until = $quietUntil,
    announced = jsonb_build_object('slotId', slot.id, 'day', ${LOCAL_DAY})
  FROM watches wanted JOIN cities city ON city.id = wanted.city_id, LATERAL (
    SELECT * FROM slots slot WHERE ${IS_NEWS} AND ${IS_OFFERED} ${EARLIEST_FIRST} LIMIT 1) slot
  WHERE watches.id = wanted.id AND ${IS_LIVE_HERE} AND watches.quiet_until <= $now
  RETURNING watches.id, watches.patient_id AS "patientId", watches.before,
    slot.start_at AS "startAt", slot.timezone, city.name AS city`);

const NEXT_CHECK = statement(`
  SELECT min(CASE
    WHEN wanted.quiet_until > $now THEN wanted.quiet_until
    WHEN EXISTS (
      SELECT FROM claims JOIN slots slot ON slot.id = claims.slot_id
      WHERE held_until > $now AND ${IS_OF_CITY_AND_TYPE} AND ${IS_NEWS} AND ${PASSES_FILTERS}
    ) OR EXISTS (SELECT FROM slots slot WHERE ${IS_NEWS} AND ${IS_OFFERED}) THEN $soon
    ELSE $later END) AS "dueAt"
  FROM watches wanted WHERE ${IS_LIVE_HERE}`);

const alertOf = ({ id, patientId, before, startAt, timezone, city }) => ({
  patientId,
  type: 'slot',
  targetId: id,
  title: before ? 'An earlier slot opened' : 'A slot opened',
  body: `${inWords(startAt, timezone)}, in ${city}. It goes to whoever books it first.`,
});

export const watchJob = {
  kind: 'watch',
  run: (search, { database, clock }) =>
    database.transact(async (transaction) => {
      const now = clock.now();
      const values = {
        ...search,
        now,
        quietUntil: after(now, WATCH_QUIET_TIME),
        soon: after(now, RECHECK_HELD),
        later: after(now, RECHECK_ANYWAY),
      };
      const news = await database.run(TAKE_NEWS, values, transaction);
      await notifyAndMail({ database, transaction, now }, news.map(alertOf));
      const [{ dueAt }] = await database.run(NEXT_CHECK, values, transaction);
      return dueAt;
    }),
};

function scheduleChecks(work, searches) {
  const payloads = new Map(
    searches.map(({ cityId, typeId }) => [`${cityId} ${typeId}`, { cityId, typeId }]),
  );
  const jobs = [...payloads].map(([key, payload]) => ({ key, payload }));
  return schedule(work, watchJob.kind, jobs);
}

const WATCHED_SEARCHES = statement(`
  SELECT DISTINCT facility.city_id AS "cityId", rota.consultation_type_id AS "typeId"
  FROM rotas rota JOIN facilities facility ON facility.id = rota.facility_id
  WHERE rota.doctor_id = ANY ($doctorIds) AND EXISTS (
    SELECT FROM watches
    WHERE city_id = facility.city_id AND type_id = rota.consultation_type_id AND ends_at > $now)
  ORDER BY 1, 2`);

/** Call it when doctors' time opens. A freed hour may open their slots of other types too. */
export async function wakeWatches(work, openings) {
  const { database, transaction, now } = work;
  const doctorIds = openings.map(({ doctorId }) => doctorId);
  await scheduleChecks(work, await database.run(WATCHED_SEARCHES, { doctorIds, now }, transaction));
}

const MARK_SEEN = statement(`
  UPDATE watches wanted SET seen_at = clock_timestamp()
  WHERE id = ANY ($ids) AND EXISTS (SELECT FROM slots slot WHERE ${IS_NEWS} AND ${IS_OFFERED})`);

/** Starts new or changed watches. What the patient could already have booked is not announced. */
export async function startWatching(work, watches) {
  const { database, transaction, now } = work;
  await database.run(MARK_SEEN, { ids: watches.map(({ id }) => id), now }, transaction);
  await scheduleChecks(work, watches);
}
