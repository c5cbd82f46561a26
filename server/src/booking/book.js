import { randomUUID } from 'node:crypto';
import { isTelephone, PAYMENT_TIME } from '@arnika/rules/booking';
import { after } from '@arnika/rules/time';
import { recordChange } from '../changes/feed.js';
import { statement } from '../database/statement.js';
import { recordDeadline } from '../payments/records.js';
import { narrowWatches } from '../watches/watches.js';
import { claimSlot, requireBookable } from './claims.js';
import { presentVisit } from './shapes.js';
import { needsPrepayment, numberToRing, requireWayToPay } from './terms.js';
import { findVisit, placedIn } from './visits.js';

const FIND_BY_KEY = statement(`
  SELECT id FROM appointments WHERE patient_id = $patientId AND idempotency_key = $idempotencyKey`);

const INSERT_VISIT = statement(`
  INSERT INTO appointments (id, patient_id, slot_id, facility_id, doctor_id, consultation_type_id,
    start_at, end_at, price_minor, currency, status, payment_status, pay_at_visit, callback_phone,
    pay_by, idempotency_key, created_at, updated_at)
  VALUES ($id, $patientId, $slotId, $facilityId, $doctorId, $consultationTypeId,
    $startAt, $endAt, $priceMinor, $currency, $status, $paymentStatus, $payAtVisit, $callbackPhone,
    $payBy, $idempotencyKey, $createdAt, $updatedAt)
  RETURNING EXISTS (SELECT FROM watches WHERE patient_id = $patientId) AS "hasWatches"`);

/** Books a slot for the locked patient. A repeated `idempotencyKey` returns the first visit. */
export async function bookVisit(work, request) {
  const { database, transaction, now, patient } = work;
  const { idempotencyKey, actor } = request;

  if (idempotencyKey) {
    const key = { patientId: patient.id, idempotencyKey };
    const [earlier] = await database.run(FIND_BY_KEY, key, transaction);
    if (earlier) return findVisit(work, earlier);
  }

  const slot = await requireBookable(work, request);
  requireWayToPay(work, slot, request);
  const visit = {
    ...placedIn(slot),
    id: request.id ?? randomUUID(),
    patientId: patient.id,
    status: 'booked',
    paidMinor: 0,
    deskMinor: 0,
    refundDueMinor: 0,
    paymentStatus: slot.priceMinor > 0 ? 'unpaid' : 'not_required',
    payBy: needsPrepayment(slot, actor) ? after(now, PAYMENT_TIME) : null,
    payAtVisit: request.payAtVisit ?? !isTelephone(slot.consultationType),
    callbackPhone: numberToRing(slot, patient, request.callbackPhone),
    idempotencyKey,
    createdAt: now,
    updatedAt: now,
  };

  await claimSlot(work, { slotId: slot.id, appointmentId: visit.id });
  const [{ hasWatches }] = await database.run(INSERT_VISIT, visit, transaction);
  if (hasWatches) await narrowWatches(work, visit, { appointmentId: null });
  if (visit.payBy) await recordDeadline(work, visit);
  await recordChange(work, 'appointment.booked', presentVisit(visit));
  return visit;
}
