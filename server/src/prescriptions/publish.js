import { derivedId } from '../database/derivedId.js';
import { requireKnown } from '../database/records.js';
import { Problem } from '../http/problem.js';
import { reviseRecord } from '../profile/reviseRecord.js';
import {
  awaitsCollection,
  scheduleExpiryReminder,
  tellOfCancellation,
  tellOfIssue,
} from './messages.js';

const itemsOf = ({ id, status, items }) =>
  items.map((item, index) => ({
    ...item,
    id: derivedId(id, index),
    prescriptionId: id,
    status: item.status ?? (['active', 'expired'].includes(status) ? 'to_collect' : status),
  }));

export const publishPrescription = (work, sent) =>
  reviseRecord(work, work.database.Prescription, sent, async (prescription) => {
    const { database, transaction, now } = work;
    const { isNewRecord } = prescription;
    if (prescription.status === 'cancelled') {
      if (sent.status !== 'cancelled') throw new Problem('already_cancelled');
      return;
    }

    await requireKnown(database.Doctor, [['doctorId', sent.doctorId]], transaction);
    prescription.set({ ...sent, items: itemsOf(sent), timezone: work.settings.clinicTimezone });
    await prescription.save({ transaction });

    // History that a clinic loads in bulk is no news.
    if (awaitsCollection(prescription, now)) {
      if (isNewRecord) await tellOfIssue(work, prescription);
      await scheduleExpiryReminder(work, prescription);
    } else if (sent.status === 'cancelled' && !isNewRecord) {
      await tellOfCancellation(work, prescription);
    }
  });
