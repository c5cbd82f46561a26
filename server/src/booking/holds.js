import { HOLD_TIME, SET_ASIDE_TIME } from '@arnika/rules/booking';
import { after, SECOND } from '@arnika/rules/time';
import pRetry from 'p-retry';
import { Op } from 'sequelize';
import { Problem } from '../http/problem.js';
import { withPatientLocked } from '../profile/withPatientLocked.js';
import { LOCK_EARLIEST_UNLOCKED_SLOT } from '../slots/search.js';
import { claimSlot, requireBookable } from './claims.js';
import { requireWayToPay } from './terms.js';
import { findOwnVisit, requireChangeable } from './visits.js';

const isLostSlot = (error) => error.code === 'slot_unavailable';

const findProtection = ({ database, transaction, now }, slotId, visit) =>
  database.Claim.findOne({
    where: { slotId, paymentId: visit.pendingPaymentId, heldUntil: { [Op.gt]: now } },
    transaction,
  });

async function hold(work, { slotId, appointmentId }, duration) {
  const moving = appointmentId && (await findOwnVisit(work, work.patient.id, appointmentId));
  if (moving) requireChangeable(moving, work.now);

  const slot = await requireBookable(work, { slotId, moving });
  if (!moving) requireWayToPay(work, slot);

  const protection = moving?.pendingPaymentId && (await findProtection(work, slotId, moving));
  const heldUntil = protection?.heldUntil ?? after(work.now, duration);
  if (!protection) await claimSlot(work, { slotId, appointmentId, heldUntil });
  return {
    slot: { ...slot, state: 'held' },
    heldUntil,
    expiresIn: Math.floor((heldUntil - work.now) / SECOND),
  };
}

async function setNextAside(context, patientId, { slotId, appointmentId, orNext }) {
  const { database } = context;
  const lost = await database.Slot.findByPk(slotId, { raw: true });
  if (!lost) return null;

  const search = { ...orNext, cityId: lost.cityId, typeId: lost.consultationTypeId };
  const attempt = () =>
    withPatientLocked(context, patientId, async (work) => {
      const [next] = await database.run(
        LOCK_EARLIEST_UNLOCKED_SLOT,
        { ...search, patientId, appointmentId, now: work.now },
        work.transaction,
      );
      if (!next) return null;
      return (await hold(work, { slotId: next.id, appointmentId }, SET_ASIDE_TIME)).slot;
    });

  // A slot can still go between the search and the claim. Each such loss is another patient's gain.
  return pRetry(attempt, {
    retries: 50,
    minTimeout: 0,
    shouldRetry: ({ error }) => isLostSlot(error),
  });
}

export async function holdSlot(context, patientId, request) {
  try {
    return await withPatientLocked(context, patientId, (work) => hold(work, request, HOLD_TIME));
  } catch (error) {
    if (!request.orNext || !isLostSlot(error)) throw error;
    throw new Problem('slot_unavailable', {
      next: await setNextAside(context, patientId, request),
    });
  }
}

export const releaseHold = (database, patientId, slotId) =>
  database.Claim.scope('holds').destroy({ where: { slotId, patientId } });
