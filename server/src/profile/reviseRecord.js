import { z } from 'zod';
import { id, idInPath, instant, optional } from '../http/fields.js';
import { Problem } from '../http/problem.js';
import { withPatientLocked } from './withPatientLocked.js';

export const revisionFields = {
  patientId: id,
  updatedAt: optional(instant).describe(
    'When the clinic last changed it. An older message changes nothing.',
  ),
};

/** A route on which the clinic puts one of a patient's records. `store` runs with that patient locked. */
export const revisionRoute = ({ store, errors = [], ...route }) => ({
  ...route,
  method: 'put',
  access: 'clinic',
  params: idInPath,
  answer: z.object({ outdated: z.boolean().describe('A later message was already stored') }),
  errors: ['patient_changed', ...errors],
  handle: ({ params, body }, context) =>
    withPatientLocked(context, body.patientId, (work) => store(work, { ...body, ...params })),
});

/** Hands `revise` the record to change and save, new if none is stored, unless the message is outdated. */
export async function reviseRecord(
  { transaction },
  model,
  { id: recordId, patientId, updatedAt },
  revise,
) {
  const [record] = await model.findOrBuild({
    where: { id: recordId },
    defaults: { patientId },
    transaction,
  });
  if (record.patientId !== patientId) throw new Problem('patient_changed');
  if (updatedAt && record.clinicUpdatedAt > updatedAt) return { outdated: true };

  if (updatedAt) record.clinicUpdatedAt = updatedAt;
  await revise(record);
  return { outdated: false };
}
