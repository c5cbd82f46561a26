import { dateIn, daysBetween } from './time.js';

export const MAX_QR_BYTES = 1000;

export const COLLECTABLE_STATUSES = ['active', 'partially_dispensed'];

const WITHHELD = { qrPayload: null, accessCode: null, prescriptionKey: null };

export const isToCollect = ({ status }) => COLLECTABLE_STATUSES.includes(status);

/** 0 on its last day: `validUntil` is inclusive, in the prescription's own zone. */
export const daysLeft = ({ validUntil, timezone }, now) =>
  daysBetween(dateIn(now, timezone), validUntil);

export const isNotYetValid = ({ validFrom, timezone }, now) =>
  Boolean(validFrom) && validFrom > dateIn(now, timezone);

/** Returns a function that gives a prescription as it stands at `now`: expired, and without its codes, once it is. */
export function standingAt(now) {
  const todayIn = {};

  return (prescription) => {
    const { timezone, validUntil } = prescription;
    todayIn[timezone] ??= dateIn(now, timezone);
    const isOver = validUntil < todayIn[timezone];
    const status = isOver && isToCollect(prescription) ? 'expired' : prescription.status;
    return isOver || ['expired', 'cancelled'].includes(status)
      ? { ...prescription, status, ...WITHHELD }
      : prescription;
  };
}
