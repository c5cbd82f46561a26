import { daysLeft, isToCollect } from '@arnika/rules/prescriptions';
import { addDays, calendarDate, inZone } from '@arnika/rules/time';
import { schedule } from '../jobs/schedule.js';
import { notify } from '../notifications/notify.js';
import { withPatientLocked } from '../profile/withPatientLocked.js';

const REMIND_DAYS_BEFORE = 3;

export const awaitsCollection = (prescription, now) =>
  isToCollect(prescription) && daysLeft(prescription, now) >= 0;

const lastDayOf = ({ validUntil }) => calendarDate(validUntil).format('D MMMM YYYY');

const tell = (work, { id, patientId }, title, body) =>
  notify(work, [{ patientId, type: 'prescription', targetId: id, title, body }]);

export const tellOfIssue = (work, prescription) =>
  tell(
    work,
    prescription,
    'You have a new prescription',
    `It is valid until ${lastDayOf(prescription)}.`,
  );

export const tellOfCancellation = (work, prescription) =>
  tell(work, prescription, 'A prescription was cancelled', 'It can no longer be collected.');

export const expiryReminderJob = {
  kind: 'prescription-expiry',
  run: ({ id, patientId }, context) =>
    withPatientLocked(context, patientId, async (work) => {
      const { database, transaction, now } = work;
      const prescription = await database.Prescription.findByPk(id, { transaction });
      const isDue =
        awaitsCollection(prescription, now) && daysLeft(prescription, now) <= REMIND_DAYS_BEFORE;
      if (!isDue || prescription.remindedOf === prescription.validUntil) return;

      await prescription.update({ remindedOf: prescription.validUntil }, { transaction });
      await tell(
        work,
        prescription,
        'A prescription expires soon',
        `Collect it by ${lastDayOf(prescription)}.`,
      );
    }),
};

export function scheduleExpiryReminder(work, { id, patientId, validUntil, timezone }) {
  const dueAt = inZone(addDays(validUntil, -REMIND_DAYS_BEFORE), timezone).toDate();
  return schedule(work, expiryReminderJob.kind, [{ key: id, payload: { id, patientId }, dueAt }]);
}
