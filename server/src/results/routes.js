import { z } from 'zod';
import { listOf } from '../http/answers.js';
import { id, idInPath, optional } from '../http/fields.js';
import { pageQuery, wholeList } from '../http/paging.js';
import { orNotFound } from '../http/problem.js';
import { revisionRoute } from '../profile/reviseRecord.js';
import { openAttachment, sendAttachment } from './attachments.js';
import { publishResult } from './publish.js';
import { publishedResult } from './publishedResult.js';
import { findResult, listResults } from './reading.js';
import { attachmentType, resultKind, resultShape, resultSummaryShape } from './shapes.js';

export const resultRoutes = [
  {
    method: 'get',
    path: '/results',
    access: 'patient',
    summary: 'List results, newest first',
    query: pageQuery.extend({ kind: optional(resultKind) }),
    answer: listOf(resultSummaryShape),
    handle: ({ patientId, query }, { database }) => listResults(database, patientId, query),
  },
  {
    method: 'get',
    path: '/results/versions',
    access: 'patient',
    summary:
      "List every result's version, newest first, so that a phone can drop what changed or went",
    answer: listOf(resultSummaryShape.pick({ id: true, version: true, isRead: true })),
    handle: ({ patientId }, { database }) =>
      database.Result.findAll({
        attributes: ['id', 'version', 'isRead'],
        where: { patientId, published: true },
        order: [
          ['sortsAt', 'DESC'],
          ['id', 'DESC'],
        ],
        raw: true,
      }).then(wholeList),
  },
  {
    method: 'get',
    path: '/results/:id',
    access: 'patient',
    summary: 'Read a result. This does not mark it read.',
    params: idInPath,
    answer: resultShape,
    errors: ['not_found'],
    handle: ({ patientId, params }, { database }) => findResult(database, patientId, params.id),
  },
  {
    method: 'post',
    path: '/results/:id/read',
    access: 'patient',
    summary: 'Mark a result read',
    params: idInPath,
    body: z.object({
      version: optional(z.int32()).describe('The version that was read. A later one stays new.'),
    }),
    errors: ['not_found'],
    async handle({ patientId, params, body }, { database }) {
      const where = { id: params.id, patientId, published: true };
      const latest = orNotFound(await database.Result.findOne({ attributes: ['version'], where }));
      await database.Result.update(
        { isRead: true },
        { where: { ...where, version: body.version ?? latest.version } },
      );
    },
  },
  {
    method: 'get',
    path: '/results/:id/attachments/:attachmentId',
    access: 'patient',
    summary: 'Download an attachment',
    params: idInPath.extend({ attachmentId: id }),
    produces: attachmentType.options,
    errors: ['not_found'],
    handle: ({ patientId, params }, { database }) => openAttachment(database, patientId, params),
    send: sendAttachment,
  },
  revisionRoute({
    path: '/clinic/results/:id',
    summary: 'Publish, hold back, correct or withdraw a result',
    body: publishedResult,
    store: publishResult,
  }),
];
