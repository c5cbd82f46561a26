import { z } from 'zod';
import { recordChange } from '../changes/feed.js';
import { anId, anInstant, listOf, maybeText, named, pickerOf } from '../http/answers.js';
import { idInPath, optional, text } from '../http/fields.js';
import { findPage, pageQuery } from '../http/paging.js';
import { orNotFound, Problem } from '../http/problem.js';
import { withPatientLocked } from '../profile/withPatientLocked.js';
import { erasePatient } from './erase.js';

const OPEN_STATUSES = ['received', 'in_review'];
const status = z.enum([...OPEN_STATUSES, 'done', 'refused']);

const requestShape = named('DeletionRequest', {
  id: anId,
  patientId: anId,
  requestedAt: anInstant,
  status,
  reason: maybeText,
});
const presentRequest = pickerOf(requestShape);

async function requestDeletion(work) {
  const {
    database: { DeletionRequest },
    transaction,
    now,
    patient,
  } = work;
  const open = await DeletionRequest.findOne({
    where: { patientId: patient.id, status: OPEN_STATUSES },
    transaction,
  });
  if (open) return open;

  const request = await DeletionRequest.create(
    { patientId: patient.id, requestedAt: now, status: 'received' },
    { transaction },
  );
  await recordChange(work, 'deletion.requested', presentRequest(request));
  return request;
}

async function decide(work, request, decision) {
  const { transaction } = work;
  await request.reload({ transaction });
  if (!OPEN_STATUSES.includes(request.status)) {
    if (request.status !== decision.status) throw new Problem('already_decided');
    return request;
  }
  if (decision.status === 'done') await erasePatient(work);
  return request.update(decision, { transaction });
}

export const deletionRoutes = [
  {
    method: 'post',
    path: '/deletion-requests',
    access: 'patient',
    summary: 'Ask for deletion of personal data, or get the request that is open',
    answer: requestShape,
    handle: ({ patientId }, context) =>
      withPatientLocked(context, patientId, requestDeletion).then(presentRequest),
  },
  {
    method: 'get',
    path: '/deletion-requests',
    access: 'patient',
    summary: 'List deletion requests, newest first',
    query: pageQuery,
    answer: listOf(requestShape),
    handle: ({ patientId, query }, { database }) =>
      findPage(database.DeletionRequest, query, {
        where: { patientId },
        by: 'requestedAt',
        direction: 'DESC',
        present: presentRequest,
      }),
  },
  {
    method: 'patch',
    path: '/clinic/deletion-requests/:id',
    access: 'clinic',
    summary: 'Decide a deletion request. `done` erases personal data and closes access.',
    params: idInPath,
    body: z.object({ status, reason: optional(text(1000)).describe('The patient sees this') }),
    answer: requestShape,
    errors: ['not_found', 'already_decided'],
    async handle({ params, body }, context) {
      const request = orNotFound(await context.database.DeletionRequest.findByPk(params.id));
      return withPatientLocked(context, request.patientId, (work) =>
        decide(work, request, body),
      ).then(presentRequest);
    },
  },
];
