import { isActive } from '@arnika/rules/booking';
import { formatMoney, keptOf } from '@arnika/rules/money';
import { dayAndTime, timeOf } from './dates';

const moneyIn = (visit) => (amountMinor) => formatMoney(amountMinor, visit.slot.currency);

const payByOf = ({ payBy, slot }) => `Pay by ${timeOf(payBy, slot.facility.timezone)}`;

export function paymentBadgeOf(visit) {
  if (visit.refundDueMinor > 0) return { label: 'Refund on its way', tone: 'warning' };
  if (visit.paymentStatus === 'refunded') return { label: 'Refunded', tone: 'good' };
  if (visit.paymentStatus === 'paid') return { label: 'Paid', tone: 'good' };
  if (visit.status === 'cancelled') return null;
  if (visit.paymentStatus === 'not_required') return { label: 'Nothing to pay', tone: 'good' };
  if (visit.payBy) return { label: payByOf(visit), tone: 'warning' };
  if (visit.paymentStatus === 'pending') return { label: 'Payment started', tone: 'warning' };
  if (visit.payAtVisit && isActive(visit)) return { label: 'Pay at visit', tone: 'muted' };
  return { label: 'Unpaid', tone: 'warning' };
}

/** What the patient should know of a visit's money just now, if anything. */
export function moneyNoteOf(visit, pendingPayment) {
  const money = moneyIn(visit);
  const overpaid = keptOf(visit) - (visit.status === 'cancelled' ? 0 : visit.priceMinor);

  if (visit.payBy)
    return { tone: 'warning', message: `${payByOf(visit)}, or this booking will be cancelled.` };
  if (visit.refundDueMinor > 0)
    return { message: `${money(visit.refundDueMinor)} is on its way back to you.` };
  if (overpaid > 0)
    return { message: `${money(overpaid)} that you paid at the desk is returned at the desk.` };
  if (pendingPayment?.moveStartAt && pendingPayment.sheetUrl) {
    const { moveStartAt, amountMinor, expiresAt } = pendingPayment;
    const { timezone } = visit.slot.facility;
    return {
      tone: 'warning',
      message: `To move this visit to ${dayAndTime(moveStartAt, timezone)}, pay ${money(amountMinor)} by ${timeOf(expiresAt, timezone)}.`,
    };
  }
  return null;
}

export function refundRuleOf(visit) {
  const money = moneyIn(visit);
  const online = keptOf(visit) - visit.deskMinor;
  const rules = [
    online > 0 && `The ${money(online)} that you paid online will be refunded in full.`,
    visit.deskMinor > 0 &&
      `The ${money(visit.deskMinor)} that you paid at the desk is returned at the desk.`,
  ];
  return (
    rules.filter(Boolean).join(' ') ||
    'Cancelling costs nothing. You have not paid, so there is nothing to refund.'
  );
}

export function priceChangeOf(visit, slot) {
  const money = moneyIn(visit);
  const difference = slot.priceMinor - keptOf(visit);
  if (visit.paymentStatus !== 'paid' || difference === 0) return null;
  return difference > 0
    ? `This slot costs ${money(difference)} more than you have paid.`
    : `This slot costs ${money(-difference)} less. You will get the difference back.`;
}
