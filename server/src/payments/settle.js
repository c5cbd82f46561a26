import { completePaidMove } from '../booking/move.js';
import { findVisit } from '../booking/visits.js';
import { recordChange } from '../changes/feed.js';
import { withPatientLocked } from '../profile/withPatientLocked.js';
import { saveAndBalance } from './balance.js';
import { tellOfMoney } from './messages.js';
import { releaseProtectedSlot } from './records.js';
import { isOpen, pickPayment } from './shapes.js';

/** Applies the processor's final answer. A failure never overwrites a success. */
export const settlePayment = (context, payment, status) =>
  withPatientLocked(context, payment.patientId, async (work) => {
    const { transaction, now } = work;
    await payment.reload({ transaction });
    if (payment.status === status || !['pending', 'failed'].includes(payment.status)) return;

    const wasOpen = isOpen(payment);
    await payment.update({ status, settledAt: now }, { transaction });
    const before = await findVisit(work, { id: payment.appointmentId });
    if (status === 'succeeded') await recordChange(work, 'payment.succeeded', pickPayment(payment));

    const buysMove = wasOpen && status === 'succeeded' && payment.moveSlotId;
    const visit =
      (buysMove && (await completePaidMove(work, before, payment))) ||
      (await saveAndBalance(work, before));
    await releaseProtectedSlot(work, payment);

    const event = visit.refundDueMinor > before.refundDueMinor ? 'returned' : status;
    if (wasOpen || status === 'succeeded')
      await tellOfMoney(work, visit, event, payment.amountMinor);
  });
