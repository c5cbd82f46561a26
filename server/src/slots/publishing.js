import { referencesIn, requireKnown } from '../database/records.js';
import { statement } from '../database/statement.js';
import { refuseFields } from '../http/problem.js';
import { wakeWatches } from '../watches/alerts.js';

const SENT_SLOTS = `
  json_to_recordset($slots) AS sent (id uuid, "facilityId" uuid, "doctorId" uuid,
    "consultationTypeId" uuid, "startAt" timestamptz, "endAt" timestamptz, "priceMinor" integer)`;

// A new price or length opens nothing, so such a slot keeps its `opened_at` and wakes no watcher.
const LOCK_CHANGED = statement(`
  SELECT id, CASE WHEN (facility_id, doctor_id, consultation_type_id, start_at)
    = ("facilityId", "doctorId", "consultationTypeId", "startAt") THEN opened_at END AS "openedAt"
  FROM slots slot JOIN ${SENT_SLOTS} USING (id)
  WHERE (facility_id, doctor_id, consultation_type_id, start_at, end_at, price_minor)
    IS DISTINCT FROM ("facilityId", "doctorId", "consultationTypeId", "startAt", "endAt", "priceMinor")
  ORDER BY id FOR UPDATE OF slot`);

const INSERT_MISSING = statement(`
  WITH added AS (
    INSERT INTO slots (id, facility_id, city_id, timezone, doctor_id, consultation_type_id,
      start_at, end_at, price_minor, opened_at)
    SELECT sent.id, "facilityId", city_id, timezone, "doctorId", "consultationTypeId",
      "startAt", "endAt", "priceMinor",
      coalesce(($openedAt::jsonb ->> sent.id::text)::timestamptz, clock_timestamp())
    FROM ${SENT_SLOTS} JOIN facilities ON facilities.id = "facilityId"
    ON CONFLICT (id) DO NOTHING
    RETURNING consultation_type_id, facility_id, doctor_id, start_at
  ), noted AS (
    INSERT INTO rotas
    SELECT consultation_type_id, facility_id, doctor_id, max(start_at)
    FROM added GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
    ON CONFLICT ON CONSTRAINT rotas_pkey
    DO UPDATE SET last_start_at = greatest(rotas.last_start_at, excluded.last_start_at)
  )
  SELECT DISTINCT doctor_id AS "doctorId" FROM added`);

/** Removes slots that the caller has locked, with their holds. A booked one refuses the call. */
async function removeLocked({ database, transaction }, slotIds, fieldOf) {
  const where = { slotId: slotIds };
  const bookings = await database.Claim.findAll({
    where: { ...where, heldUntil: null },
    transaction,
  });
  refuseFields(
    bookings.map((claim) => [
      fieldOf(claim.slotId),
      `Booked by appointment ${claim.appointmentId}`,
    ]),
    'slot_booked',
  );
  await database.Claim.destroy({ where, transaction });
  await database.Slot.destroy({ where: { id: slotIds }, transaction });
}

/** A slot that is sent unchanged is not touched, so it keeps its hold or booking. */
export async function storeSlots(work, slots) {
  const { database, transaction } = work;
  const { ConsultationType, Doctor, Facility } = database;
  await requireKnown(Facility, referencesIn(slots, 'facilityId'), transaction);
  await requireKnown(Doctor, referencesIn(slots, 'doctorId'), transaction);
  await requireKnown(ConsultationType, referencesIn(slots, 'consultationTypeId'), transaction);

  const sent = { slots: JSON.stringify(slots) };
  const changed = await database.run(LOCK_CHANGED, sent, transaction);
  const openedAt = Object.fromEntries(changed.map((slot) => [slot.id, slot.openedAt]));
  if (changed.length > 0) {
    const fields = new Map(referencesIn(slots, 'id').map(([field, id]) => [id, field]));
    await removeLocked(work, Object.keys(openedAt), (id) => fields.get(id));
  }
  const added = await database.run(INSERT_MISSING, { ...sent, openedAt }, transaction);
  await wakeWatches(work, added);
}

export const withdrawSlot = (database, id) =>
  database.transact(async (transaction) => {
    await database.Slot.findByPk(id, { lock: true, transaction });
    await removeLocked({ database, transaction }, [id], () => 'id');
  });
