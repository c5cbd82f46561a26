import { isTelephone } from '@arnika/rules/booking';
import { CONTACT_ADVICE, tidyPhone } from '@arnika/rules/contact';
import { Problem, refuseFields } from '../http/problem.js';

/** A telephone consultation is paid in advance, which only reception can waive. */
export const needsPrepayment = (slot, actor) =>
  isTelephone(slot.consultationType) && slot.priceMinor > 0 && actor !== 'reception';

export function requireWayToPay({ canPayOnline }, slot, { actor, payAtVisit } = {}) {
  if (needsPrepayment(slot, actor) && (payAtVisit || !canPayOnline)) {
    throw new Problem('prepayment_required');
  }
}

export function numberToRing(slot, patient, typed) {
  if (!isTelephone(slot.consultationType)) return null;

  const phone = typed ? tidyPhone(typed, patient.country) : patient.phone;
  if (typed && !phone) refuseFields([['callbackPhone', CONTACT_ADVICE.phone]]);
  if (!phone) throw new Problem('phone_required');
  return phone;
}
