import { after } from '@arnika/rules/time';
import { schedule } from '../jobs/schedule.js';
import { newSecret } from '../sign-in/tokens.js';

// Each charge and refund is written, with the job that sees it through, before the processor hears of it.

export const PAYMENT_JOB = 'payment';
export const REFUND_JOB = 'refund';
export const DEADLINE_JOB = 'payment-deadline';

const follow = (work, kind, { id }, dueAt = work.now) =>
  schedule(work, kind, [{ key: id, payload: { id }, dueAt }]);

export async function recordPayment(work, visit, { lifetime, ...terms }) {
  const { database, transaction, now } = work;
  const payment = await database.Payment.create(
    {
      ...terms,
      appointmentId: visit.id,
      patientId: visit.patientId,
      currency: visit.currency,
      status: 'pending',
      sheetToken: newSecret(),
      createdAt: now,
      expiresAt: after(now, lifetime),
    },
    { transaction },
  );
  await follow(work, PAYMENT_JOB, payment);
  return payment;
}

/** Returns whether the payment was still protecting a slot. */
export async function releaseProtectedSlot({ database, transaction }, { id, moveSlotId }) {
  const where = { slotId: moveSlotId, paymentId: id };
  return moveSlotId !== null && (await database.Claim.destroy({ where, transaction })) > 0;
}

export async function setAside(work, payment) {
  await payment.update({ isSetAside: true }, { transaction: work.transaction });
  await releaseProtectedSlot(work, payment);
  await follow(work, PAYMENT_JOB, payment);
}

/** The visit's open payment, if it is still wanted. One that has expired or is not, is set aside. */
export async function keepOpenPayment(work, visit, isWanted) {
  const { database, transaction, now } = work;
  const payment = await database.Payment.findByPk(visit.pendingPaymentId, { transaction });
  if (!payment || payment.status !== 'pending') return null;
  if (payment.expiresAt > now && isWanted(payment)) return payment;
  await setAside(work, payment);
  return null;
}

export async function recordRefund(work, payment, amountMinor) {
  const { database, transaction, now } = work;
  const refund = await database.Refund.create(
    { paymentId: payment.id, amountMinor, createdAt: now },
    { transaction },
  );
  await follow(work, REFUND_JOB, refund);
  return refund;
}

export const recordDeadline = (work, visit) => follow(work, DEADLINE_JOB, visit, visit.payBy);
