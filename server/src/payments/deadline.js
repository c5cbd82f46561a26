import { isActive } from '@arnika/rules/booking';
import { cancelVisit } from '../booking/cancel.js';
import { tellOfExpiry } from '../booking/messages.js';
import { findVisit } from '../booking/visits.js';
import { withPatientLocked } from '../profile/withPatientLocked.js';
import { askProcessor, tryNow } from './checkout.js';
import { DEADLINE_JOB } from './records.js';

/** Cancels a telephone consultation that was not paid in time. Money that comes later is refunded. */
export const deadlineJob = {
  kind: DEADLINE_JOB,
  async run({ id }, context) {
    const { Appointment, Payment } = context.database;
    const pending = await Payment.findAll({ where: { appointmentId: id, status: 'pending' } });
    await Promise.all(pending.map((payment) => tryNow(askProcessor, context, payment)));

    const { patientId } = await Appointment.findByPk(id);
    await withPatientLocked(context, patientId, async (work) => {
      const visit = await findVisit(work, { id });
      if (!visit.payBy || !isActive(visit)) return;
      await cancelVisit(work, visit, {
        actor: 'reception',
        reason: 'It was not paid in time',
        tell: tellOfExpiry,
      });
    });
  },
};
