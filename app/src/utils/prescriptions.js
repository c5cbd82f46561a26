import { daysLeft, isNotYetValid, isToCollect } from '@arnika/rules/prescriptions';
import { shortDate } from './dates';
import { counted } from './words';

const URGENT_DAYS = 7;

export const PRESCRIPTION_STATES = {
  active: { label: 'Active', tone: 'good', icon: 'qr-code-outline' },
  partially_dispensed: { label: 'Partly dispensed', tone: 'accent', icon: 'qr-code-outline' },
  dispensed: { label: 'Dispensed', tone: 'muted', icon: 'checkmark-done-outline' },
  expired: { label: 'Expired', tone: 'warning', icon: 'time-outline' },
  cancelled: { label: 'Cancelled', tone: 'bad', icon: 'close-circle-outline' },
};

export const isVoid = ({ status }) => status === 'expired' || status === 'cancelled';

export const drugNamesOf = ({ items }) => items.map((item) => item.drugName).join(', ');

export const nameOfDrug = ({ drugName, strength }) =>
  strength ? `${drugName} ${strength}` : drugName;

export function urgencyOf(prescription, now) {
  if (!isToCollect(prescription)) return null;
  if (isNotYetValid(prescription, now))
    return { label: `From ${shortDate(prescription.validFrom)}`, tone: 'muted' };

  const days = daysLeft(prescription, now);
  return {
    label: days === 0 ? 'Last day' : `${counted(days, 'day')} left`,
    tone: days <= URGENT_DAYS ? 'warning' : 'muted',
  };
}
