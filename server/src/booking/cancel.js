import { recordChange } from '../changes/feed.js';
import { saveAndBalance } from '../payments/balance.js';
import { wakeWatches } from '../watches/alerts.js';
import { tellOfCancellation } from './messages.js';
import { presentVisit } from './shapes.js';
import { requireChangeable } from './visits.js';

export async function cancelVisit(work, visit, { reason, actor, tell = tellOfCancellation }) {
  if (visit.status === 'cancelled') return visit;
  requireChangeable(visit, work.now, actor);

  const { database, transaction } = work;
  const ofThisVisit = {
    where: { patientId: visit.patientId, appointmentId: visit.id },
    transaction,
  };
  await database.Claim.destroy({
    where: { slotId: visit.slotId, appointmentId: visit.id },
    transaction,
  });
  await database.Claim.scope('holds').destroy(ofThisVisit);
  await database.Watch.destroy(ofThisVisit);
  const cancelled = await saveAndBalance(work, visit, {
    status: 'cancelled',
    cancelReason: reason,
  });

  await wakeWatches(work, [visit]);
  await recordChange(work, 'appointment.cancelled', presentVisit(cancelled));
  if (actor === 'reception') await tell(work, cancelled);
  return cancelled;
}
