import { recordChange } from '../changes/feed.js';
import { wakeWatches } from '../watches/alerts.js';
import { narrowWatches } from '../watches/watches.js';
import { claimSlot, requireBookable } from './claims.js';
import { tellOfMove } from './messages.js';
import { presentVisit } from './shapes.js';
import { paymentStatusOf } from './terms.js';
import { placedIn, requireChangeable, updateVisit } from './visits.js';

/** The old slot is given up in the transaction that claims the new one, so a failure keeps it. */
export async function moveVisit(work, visit, request) {
  // A move whose reply was lost is sent again.
  if (visit.slotId === request.slotId && visit.status !== 'cancelled') return visit;

  requireChangeable(visit, work.now, request.actor);
  const slot = await requireBookable(work, { ...request, moving: visit });
  await claimSlot(work, { slotId: slot.id, appointmentId: visit.id });

  const isWaived = visit.paymentStatus === 'not_required' && visit.priceMinor > 0;
  const moved = await updateVisit(work, visit, {
    ...placedIn(slot),
    status: 'rescheduled',
    paymentStatus: isWaived ? 'not_required' : paymentStatusOf({ ...visit, ...slot }),
  });

  await narrowWatches(work, moved, { appointmentId: visit.id });
  await wakeWatches(work, [visit]);
  await recordChange(work, 'appointment.rescheduled', presentVisit(moved));
  if (request.actor === 'reception') await tellOfMove(work, visit, moved);
  return moved;
}
