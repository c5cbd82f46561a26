import { z } from 'zod';
import { id, instant, optional } from '../http/fields.js';
import { Problem } from '../http/problem.js';
import { withPatientLocked } from './withPatientLocked.js';

export const revisionFields = {
  patientId: id,
  updatedAt: optional(instant).describe(
    'When the clinic last changed it. An older message changes nothing.',
  ),
};

export const revisionAnswer = z.object({
  outdated: z.boolean().describe('A later message was already stored'),
});

/**
 * Applies the clinic's message about one of a patient's records with `revise(work, record)`, unless
 * it is outdated. `revise` saves the record, which is new if none is stored.
 */
export const reviseRecord = (context, model, { id: recordId, patientId, updatedAt }, revise) =>
  withPatientLocked(context, patientId, async (work) => {
    const [record] = await model.findOrBuild({
      where: { id: recordId },
      defaults: { patientId },
      transaction: work.transaction,
    });
    if (record.patientId !== patientId) throw new Problem('patient_changed');
    if (updatedAt && record.clinicUpdatedAt > updatedAt) return { outdated: true };

    if (updatedAt) record.clinicUpdatedAt = updatedAt;
    await revise(work, record);
    return { outdated: false };
  });
