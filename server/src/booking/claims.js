import { MAX_UPCOMING_VISITS } from '@arnika/rules/booking';
import { statement } from '../database/statement.js';
import { Problem } from '../http/problem.js';
import {
  CLAIM_OVERLAPS_SLOT,
  CLAIM_STANDS,
  GIVES_NOTICE,
  IS_CLAIMED,
  IS_IN_WINDOW,
  OVERLAPS_VISIT,
  REPEATS_TYPE_THAT_DAY,
  UPCOMING_COUNT,
  wantedRow,
} from '../slots/availability.js';
import { presentSlot } from '../slots/shapes.js';
import { SLOT_COLUMNS, SLOT_JOINS } from '../slots/slotColumns.js';

// The lock keeps the clinic from changing the slot before the claim is committed.
const READ_SLOT = statement(`
  SELECT ${SLOT_COLUMNS},
    ${IS_IN_WINDOW} AND slot.end_at > $now AND NOT ${IS_CLAIMED} AS "isFree",
    ${GIVES_NOTICE} AS "givesNotice",
    ${OVERLAPS_VISIT} AS "overlapsVisit",
    ${REPEATS_TYPE_THAT_DAY} AS "repeatsTypeThatDay",
    ${UPCOMING_COUNT} AS "upcomingCount"
  FROM ${wantedRow()}, slots slot ${SLOT_JOINS}
  WHERE slot.id = $slotId FOR KEY SHARE OF slot`);

// The clinic may have changed the slot since the patient saw it.
const isAsShown = (slot, shown) =>
  slot.startAt.getTime() === shown.startAt.getTime() &&
  slot.doctorId === shown.doctorId &&
  slot.facilityId === shown.facilityId;

function refusalOf(slot, { actor, moving, shown, priceMinor }) {
  const isPatient = actor !== 'reception';
  if (!slot) return 'slot_unavailable';
  if (moving && moving.consultationTypeId !== slot.consultationTypeId) return 'different_type';
  if (moving?.paidMinor > 0 && moving.currency !== slot.currency) return 'price_changed';
  if (!slot.isFree || (isPatient && !slot.givesNotice)) return 'slot_unavailable';
  if (shown && !isAsShown(slot, shown)) return 'slot_unavailable';
  if (isPatient && !moving && slot.upcomingCount >= MAX_UPCOMING_VISITS) return 'too_many_upcoming';
  if (isPatient && slot.repeatsTypeThatDay) return 'same_type_same_day';
  if (slot.overlapsVisit) return 'overlaps_visit';
  if ((priceMinor ?? slot.priceMinor) !== slot.priceMinor) return 'price_changed';
  return null;
}

/**
 * Returns the slot if the locked patient may have it, and otherwise throws the reason.
 * `wish` is `{slotId, actor?, moving?, shown?, priceMinor?}`, where `moving` is a visit.
 */
export async function requireBookable({ database, transaction, now, patient }, wish) {
  const [slot] = await database.run(
    READ_SLOT,
    { slotId: wish.slotId, patientId: patient.id, appointmentId: wish.moving?.id, now },
    transaction,
  );
  const refusal = refusalOf(slot, wish);
  if (refusal) throw new Problem(refusal);
  return presentSlot(slot);
}

// Constraints cannot read the clock, so holds that give way are deleted first: counting `cleared`
// orders the two steps. A hold also replaces the patient's last hold, a booking the visit's last slot.
const CLAIM = statement(`
  WITH slot AS (SELECT * FROM slots WHERE id = $slotId), cleared AS (
    DELETE FROM claims WHERE slot_id = ANY (ARRAY(
      SELECT claim.slot_id FROM ${wantedRow()}, slot, claims claim
      WHERE claim.held_until IS NOT NULL AND ${CLAIM_OVERLAPS_SLOT} AND NOT ${CLAIM_STANDS}
        AND (claim.payment_id IS NULL OR claim.held_until <= $now)
      UNION ALL SELECT slot_id FROM claims
      WHERE $heldUntil::timestamptz IS NOT NULL AND $paymentId::uuid IS NULL
        AND held_until IS NOT NULL AND payment_id IS NULL AND patient_id = $patientId
      UNION ALL SELECT slot_id FROM claims
      WHERE $heldUntil IS NULL AND held_until IS NULL AND appointment_id = $appointmentId))
    RETURNING slot_id
  )
  INSERT INTO claims (slot_id, doctor_id, during, patient_id, appointment_id, held_until, payment_id)
  SELECT id, doctor_id, tstzrange(start_at, end_at), $patientId, $appointmentId, $heldUntil, $paymentId
  FROM slot WHERE (SELECT count(*) FROM cleared) >= 0
  ON CONFLICT DO NOTHING RETURNING slot_id`);

/** Holds a slot until `heldUntil` or, without one, books it. PostgreSQL picks the winner of a race. */
export async function claimSlot({ database, transaction, now, patient }, claim) {
  const claimed = await database.run(CLAIM, { ...claim, patientId: patient.id, now }, transaction);
  if (claimed.length === 0) throw new Problem('slot_unavailable');
}
