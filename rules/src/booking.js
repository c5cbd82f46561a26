import { after, DAY, HOUR, MINUTE } from './time.js';

export const LEAD_TIME = 2 * HOUR;
export const SEARCH_WINDOW = 90 * DAY;
export const HOLD_TIME = 10 * MINUTE;
export const SET_ASIDE_TIME = 2 * MINUTE;
export const PAYMENT_TIME = 30 * MINUTE;
export const CHANGE_CUTOFF = 24 * HOUR;
export const MAX_UPCOMING_VISITS = 5;

export const MAX_WATCHES = 5;
export const WATCH_LIFETIME = 90 * DAY;
export const WATCH_QUIET_TIME = HOUR;

export const ACTIVE_STATUSES = ['booked', 'rescheduled'];

export const isActive = (visit) => ACTIVE_STATUSES.includes(visit.status);

export const changeableUntil = (startAt) => after(startAt, -CHANGE_CUTOFF);

export const isChangeable = (startAt, now) => now <= changeableUntil(startAt);

export const isTelephone = (consultationType) => consultationType.mode === 'telephone';
