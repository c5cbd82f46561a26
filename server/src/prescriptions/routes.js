import { COLLECTABLE_STATUSES, standingAt } from '@arnika/rules/prescriptions';
import { cast, col, fn, Op } from 'sequelize';
import { z } from 'zod';
import { listOf, pickerOf } from '../http/answers.js';
import { idInPath, optional } from '../http/fields.js';
import { findPage, pageQuery } from '../http/paging.js';
import { orNotFound } from '../http/problem.js';
import { revisionRoute } from '../profile/reviseRecord.js';
import { publishPrescription } from './publish.js';
import { prescriptionShape, publishedPrescription } from './shapes.js';

const WITH_DOCTOR = { include: 'doctor', raw: true, nest: true };

const pickPrescription = pickerOf(prescriptionShape);

function presenterAt(now) {
  const standing = standingAt(now);
  return (prescription) => standing(pickPrescription(prescription));
}

function inScope(scope, now) {
  const today = cast(fn('timezone', col('timezone'), cast(now, 'timestamptz')), 'date');
  const toCollect = { status: COLLECTABLE_STATUSES, validUntil: { [Op.gte]: today } };
  return scope && { [scope === 'to_collect' ? Op.and : Op.not]: toCollect };
}

export const prescriptionRoutes = [
  {
    method: 'get',
    path: '/prescriptions',
    access: 'patient',
    summary: 'List prescriptions, newest first',
    query: pageQuery.extend({ scope: optional(z.enum(['to_collect', 'past'])) }),
    answer: listOf(prescriptionShape),
    handle: ({ patientId, query }, { database, clock }) =>
      findPage(database.Prescription, query, {
        ...WITH_DOCTOR,
        where: { patientId, ...inScope(query.scope, clock.now()) },
        by: 'issuedAt',
        direction: 'DESC',
        present: presenterAt(clock.now()),
      }),
  },
  {
    method: 'get',
    path: '/prescriptions/:id',
    access: 'patient',
    summary: 'Read a prescription',
    params: idInPath,
    answer: prescriptionShape,
    errors: ['not_found'],
    handle: ({ patientId, params: { id } }, { database, clock }) =>
      database.Prescription.findOne({ ...WITH_DOCTOR, where: { id, patientId } })
        .then(orNotFound)
        .then(presenterAt(clock.now())),
  },
  revisionRoute({
    path: '/clinic/prescriptions/:id',
    summary: 'Publish, update, dispense or cancel a prescription',
    body: publishedPrescription,
    errors: ['already_cancelled'],
    store: publishPrescription,
  }),
];
