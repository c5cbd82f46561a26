import { keptOf } from '@arnika/rules/money';
import { orNotFound, Problem } from '../http/problem.js';
import { saveAndBalance } from '../payments/balance.js';
import { withPatientLocked } from '../profile/withPatientLocked.js';
import { bookVisit } from './book.js';
import { cancelVisit } from './cancel.js';
import { moveVisit } from './move.js';
import { findVisit, updateVisit } from './visits.js';

export const bookOrMove = (context, request) =>
  withPatientLocked(context, request.patientId, async (work) => {
    const visit = await findVisit(work, { id: request.id });
    if (!visit) return { visit: await bookVisit(work, request) };
    if (visit.patientId !== request.patientId) throw new Problem('patient_changed');
    return moveVisit(work, visit, request);
  });

async function closeVisit(work, visit, status) {
  if (visit.status === 'cancelled') throw new Problem('not_active');
  const { database, transaction } = work;
  await database.Watch.destroy({
    where: { patientId: visit.patientId, appointmentId: visit.id },
    transaction,
  });
  return updateVisit(work, visit, { status });
}

function settleAtDesk(work, visit, paymentStatus) {
  if (visit.paymentStatus === paymentStatus) return visit;
  if (visit.status === 'cancelled') throw new Problem('not_active');
  if (paymentStatus === 'not_required') return saveAndBalance(work, visit, { isWaived: true });

  const deskMinor = visit.deskMinor + Math.max(visit.priceMinor - keptOf(visit), 0);
  return saveAndBalance(work, visit, { isWaived: false, deskMinor });
}

export async function amendVisit(context, id, { status, paymentStatus, ...request }) {
  const { patientId } = orNotFound(await context.database.Appointment.findByPk(id));

  return withPatientLocked(context, patientId, async (work) => {
    let visit = await findVisit(work, { id });
    if (paymentStatus) visit = await settleAtDesk(work, visit, paymentStatus);
    if (status === 'cancelled') return cancelVisit(work, visit, request);
    return status ? closeVisit(work, visit, status) : visit;
  });
}
