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
