import { HOLD_TIME } from '@arnika/rules/booking';
import { keptOf } from '@arnika/rules/money';
import { recordChange } from '../changes/feed.js';
import { Problem } from '../http/problem.js';
import { saveAndBalance } from '../payments/balance.js';
import { keepOpenPayment, recordPayment, releaseProtectedSlot } from '../payments/records.js';
import { wakeWatches } from '../watches/alerts.js';
import { narrowWatches } from '../watches/watches.js';
import { claimSlot, requireBookable } from './claims.js';
import { tellOfMove } from './messages.js';
import { presentVisit } from './shapes.js';
import { needsPrepayment, requireWayToPay } from './terms.js';
import { placedIn, requireChangeable } from './visits.js';

/** The old slot is given up in the transaction that claims the new one, so a failure keeps it. */
async function relocate(work, visit, slot) {
  await claimSlot(work, { slotId: slot.id, appointmentId: visit.id });
  const moved = await saveAndBalance(work, visit, { ...placedIn(slot), status: 'rescheduled' });

  await narrowWatches(work, moved, { appointmentId: visit.id });
  await wakeWatches(work, [visit]);
  await recordChange(work, 'appointment.rescheduled', presentVisit(moved));
  return moved;
}

async function askForDifference(work, visit, slot) {
  const payment = await recordPayment(work, visit, {
    amountMinor: slot.priceMinor - keptOf(visit),
    moveSlotId: slot.id,
    moveStartAt: slot.startAt,
    movePriceMinor: slot.priceMinor,
    lifetime: HOLD_TIME,
  });
  await claimSlot(work, {
    slotId: slot.id,
    appointmentId: visit.id,
    heldUntil: payment.expiresAt,
    paymentId: payment.id,
  });
  await saveAndBalance(work, visit);
  return payment;
}

/** Returns `{visit}` once it has moved, or the `{payment}` of a difference that must come first. */
export async function moveVisit(work, visit, request) {
  // A move whose reply was lost is sent again.
  if (visit.slotId === request.slotId && visit.status !== 'cancelled') return { visit };

  const isByClinic = request.actor === 'reception';
  requireChangeable(visit, work.now, request.actor);
  const slot = await requireBookable(work, { ...request, moving: visit });

  const isForThisMove = (open) =>
    open.moveSlotId === slot.id && open.movePriceMinor === slot.priceMinor && !isByClinic;
  const open = await keepOpenPayment(
    work,
    visit,
    (payment) => !payment.moveSlotId || isForThisMove(payment),
  );
  if (open?.moveSlotId) return { payment: open };

  const isSettled =
    visit.paymentStatus === 'paid' || (visit.priceMinor === 0 && needsPrepayment(slot));
  const costsMore = isSettled && slot.priceMinor > keptOf(visit);
  if (costsMore && !isByClinic) {
    requireWayToPay(work, slot);
    if (work.canPayOnline) return { payment: await askForDifference(work, visit, slot) };
  }

  // A patient who has paid is not charged more for a move that the clinic makes.
  const moved = await relocate(
    work,
    visit,
    costsMore && isByClinic ? { ...slot, priceMinor: keptOf(visit) } : slot,
  );
  if (isByClinic) await tellOfMove(work, visit, moved);
  return { visit: moved };
}

/** Makes the move that a difference was paid for. Returns null if it is no longer possible. */
export async function completePaidMove(work, visit, payment) {
  const wish = { slotId: payment.moveSlotId, priceMinor: payment.movePriceMinor, moving: visit };
  try {
    // A savepoint, so that a refusal gives the old slot back and the payment is still recorded.
    return await work.database.sequelize.transaction(
      { transaction: work.transaction },
      async () => {
        requireChangeable(visit, payment.createdAt);
        const slot = await requireBookable(work, wish);
        // Changing a slot drops its protection, and the patient did not choose the changed one.
        return (await releaseProtectedSlot(work, payment)) ? relocate(work, visit, slot) : null;
      },
    );
  } catch (error) {
    if (error instanceof Problem) return null;
    throw error;
  }
}
