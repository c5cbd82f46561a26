import { ACTIVE_STATUSES, LEAD_TIME, SEARCH_WINDOW } from '@arnika/rules/booking';

// What makes a slot available, as SQL. The search, the watches and the booking itself are all
// assembled from these conditions. Each speaks of two rows, `slot` and `wanted`, and of `$now`.
// `wanted` is a patient's search: a row of `watches`, or one that `wantedRow` makes.

export const wantedRow = ({ cityId = '$cityId', typeId = '$typeId' } = {}) => `
  LATERAL (SELECT $patientId::uuid AS patient_id, $appointmentId::uuid AS appointment_id,
    ${cityId}::uuid AS city_id, ${typeId}::uuid AS type_id,
    $doctorId::uuid AS doctor_id, $facilityId::uuid AS facility_id,
    $from::text AS "from", $until::text AS until, $weekdays::int[] AS weekdays) wanted`;

const fromNow = (milliseconds) => `$now::timestamptz + interval '${milliseconds / 1000} seconds'`;

const LOCAL_START = '(slot.start_at AT TIME ZONE slot.timezone)';
export const LOCAL_DAY = `${LOCAL_START}::date`;

export const CLAIM_OVERLAPS_SLOT = `
  claim.doctor_id = slot.doctor_id AND claim.during && tstzrange(slot.start_at, slot.end_at)`;

// A lapsed hold, the patient's own hold and the visit being moved all give way. A slot that is
// protected while a difference is paid gives way only to the visit that it is for.
export const CLAIM_STANDS = `
  CASE WHEN claim.held_until IS NULL
    THEN claim.appointment_id IS DISTINCT FROM wanted.appointment_id OR claim.slot_id = slot.id
    WHEN claim.held_until <= $now THEN false
    WHEN claim.payment_id IS NULL THEN claim.patient_id <> wanted.patient_id
    ELSE claim.appointment_id IS DISTINCT FROM wanted.appointment_id END`;

export const IS_CLAIMED = `
  EXISTS (SELECT FROM claims claim WHERE ${CLAIM_OVERLAPS_SLOT} AND ${CLAIM_STANDS})`;

export const GIVES_NOTICE = `
  slot.start_at > $now AND (slot.start_at >= ${fromNow(LEAD_TIME)} OR slot.id IN (
    SELECT slot_id FROM claims WHERE patient_id = wanted.patient_id AND held_until > $now))`;

export const IS_IN_WINDOW = `slot.start_at <= ${fromNow(SEARCH_WINDOW)}`;

// No visit is longer than a day, so the bound on its start loses none that is still going on.
const OTHER_VISITS = `
  FROM appointments visit
  WHERE visit.patient_id = wanted.patient_id
    AND visit.start_at > $now::timestamptz - interval '24 hours'
    AND visit.status IN (${ACTIVE_STATUSES.map((status) => `'${status}'`)})
    AND visit.id IS DISTINCT FROM wanted.appointment_id`;

const OTHER_UPCOMING_VISITS = `${OTHER_VISITS} AND visit.start_at > $now`;

export const UPCOMING_COUNT = `(SELECT count(*)::int ${OTHER_UPCOMING_VISITS})`;

export const OVERLAPS_VISIT = `
  EXISTS (SELECT ${OTHER_VISITS} AND visit.start_at < slot.end_at AND visit.end_at > slot.start_at)`;

export const REPEATS_TYPE_THAT_DAY = `
  EXISTS (SELECT ${OTHER_UPCOMING_VISITS}
    AND visit.consultation_type_id = slot.consultation_type_id
    AND (visit.start_at AT TIME ZONE slot.timezone)::date = ${LOCAL_DAY})`;

export const PASSES_FILTERS = `
  (wanted.doctor_id IS NULL OR slot.doctor_id = wanted.doctor_id)
  AND (wanted.facility_id IS NULL OR slot.facility_id = wanted.facility_id)
  AND (wanted.from IS NULL OR ${LOCAL_START}::time >= wanted.from::time)
  AND (wanted.until IS NULL OR ${LOCAL_START}::time < wanted.until::time)
  AND (wanted.weekdays IS NULL OR extract(isodow FROM ${LOCAL_START})::int = ANY (wanted.weekdays))`;

export const IS_OF_CITY_AND_TYPE = `
  slot.city_id = wanted.city_id AND slot.consultation_type_id = wanted.type_id`;

// The CASE keeps the planner from turning the checks into joins: it walks the `slots_search` index
// in time order and stops at the first slot that passes.
export const IS_OFFERED = `
  ${IS_OF_CITY_AND_TYPE} AND NOT slot.covered AND slot.start_at > $now AND ${IS_IN_WINDOW}
  AND CASE WHEN ${PASSES_FILTERS} AND ${GIVES_NOTICE}
    THEN NOT (${IS_CLAIMED} OR ${OVERLAPS_VISIT} OR ${REPEATS_TYPE_THAT_DAY}) ELSE false END`;

export const EARLIEST_FIRST = 'ORDER BY slot.start_at, slot.id';
