import { updateVisit } from '../booking/visits.js';
import { recordRefund, setAside } from './records.js';
import { isOpen } from './shapes.js';

const totalOf = (records) => records.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

const unrefundedOf = (charge) => charge.amountMinor - totalOf(charge.refunds);

async function refundExcess(work, latestChargeFirst, excess) {
  let left = excess;
  for (const charge of latestChargeFirst) {
    const amount = Math.min(left, unrefundedOf(charge));
    if (amount <= 0) continue;
    charge.refunds.push(await recordRefund(work, charge, amount));
    left -= amount;
  }
}

function paymentStatusOf(visit, { paidMinor, dueMinor, hasRefunds, isBeingPaid }) {
  const isFree = visit.isWaived || visit.priceMinor === 0;
  if (visit.status === 'cancelled') {
    if (paidMinor > 0) return 'paid';
    if (hasRefunds) return 'refunded';
    return isFree ? 'not_required' : 'unpaid';
  }
  if (isFree) return 'not_required';
  if (dueMinor <= 0) return 'paid';
  return isBeingPaid ? 'pending' : 'unpaid';
}

/**
 * Saves changes to a visit, and squares its money with them. Whatever was paid online beyond what the
 * visit now costs is refunded, and an open payment for an amount that is no longer due is set aside.
 */
export async function saveAndBalance(work, stored, changes = {}) {
  const visit = { ...stored, ...changes };
  const payments = await work.database.Payment.findAll({
    where: { appointmentId: visit.id },
    include: 'refunds',
    order: [
      ['settledAt', 'DESC'],
      ['isSetAside', 'DESC'],
    ],
    transaction: work.transaction,
  });
  const charges = payments.filter(({ status }) => status === 'succeeded' || status === 'refunded');
  const kept = () => charges.reduce((sum, charge) => sum + unrefundedOf(charge), visit.deskMinor);
  const owedAt = (priceMinor) => (visit.status === 'cancelled' || visit.isWaived ? 0 : priceMinor);

  await refundExcess(work, charges, kept() - owedAt(visit.priceMinor));

  const open = payments.find(isOpen);
  const isBeingPaid =
    open && open.amountMinor === owedAt(open.movePriceMinor ?? visit.priceMinor) - kept();
  if (open && !isBeingPaid) await setAside(work, open);

  const refunds = charges.flatMap((charge) => charge.refunds);
  const refundDueMinor = totalOf(refunds.filter((refund) => !refund.settledAt));
  const paidMinor = kept() + refundDueMinor;
  const dueMinor = owedAt(visit.priceMinor) - kept();
  return updateVisit(work, stored, {
    ...changes,
    paidMinor,
    refundDueMinor,
    payBy: dueMinor > 0 ? visit.payBy : null,
    pendingPaymentId: isBeingPaid ? open.id : null,
    paymentStatus: paymentStatusOf(visit, {
      paidMinor,
      dueMinor,
      isBeingPaid,
      hasRefunds: refunds.length > 0,
    }),
  });
}
