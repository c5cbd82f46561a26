import { isActive } from '@arnika/rules/booking';

export const isUpcoming = (visit, now) => isActive(visit) && new Date(visit.slot.startAt) > now;

const STATUS_BADGES = {
  booked: { label: 'Booked' },
  rescheduled: { label: 'Rescheduled' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
  completed: { label: 'Completed', tone: 'good' },
  no_show: { label: 'Missed', tone: 'warning' },
};

export const statusBadgeOf = (visit) => STATUS_BADGES[visit.status];

export function paymentBadgeOf(visit) {
  if (visit.paymentStatus === 'paid') return { label: 'Paid', tone: 'good' };
  if (visit.status === 'cancelled') return null;
  if (visit.paymentStatus === 'not_required') return { label: 'Nothing to pay', tone: 'good' };
  if (visit.payAtVisit && isActive(visit)) return { label: 'Pay at visit', tone: 'muted' };
  return { label: 'Unpaid', tone: 'warning' };
}

export function refundRuleOf({ paidMinor }) {
  return paidMinor > 0
    ? 'What you paid at the desk is returned at the desk.'
    : 'Cancelling costs nothing. You have not paid, so there is nothing to refund.';
}
