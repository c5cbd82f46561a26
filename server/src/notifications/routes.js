import { z } from 'zod';
import { anId, anInstant, listOf, named, pickerOf } from '../http/answers.js';
import { idInPath } from '../http/fields.js';
import { findPage, pageQuery } from '../http/paging.js';
import { orNotFound } from '../http/problem.js';

const notificationShape = named('Notification', {
  id: anId,
  patientId: anId,
  type: z.enum(['appointment', 'result', 'prescription', 'payment', 'general', 'slot']),
  title: z.string(),
  body: z.string(),
  targetId: anId.nullable(),
  createdAt: anInstant,
  readAt: anInstant.nullable(),
});

const presentNotification = pickerOf(notificationShape);

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    access: 'patient',
    summary: 'List notifications, newest first',
    query: pageQuery,
    answer: listOf(notificationShape),
    handle: ({ patientId, query }, { database }) =>
      findPage(database.Notification, query, {
        where: { patientId },
        by: 'createdAt',
        direction: 'DESC',
        present: presentNotification,
      }),
  },
  {
    method: 'post',
    path: '/notifications/:id/read',
    access: 'patient',
    summary: 'Mark a notification read',
    params: idInPath,
    errors: ['not_found'],
    async handle({ patientId, params: { id } }, { database, clock }) {
      const where = { id, patientId };
      const notification = orNotFound(await database.Notification.findOne({ where }));
      await notification.update({ readAt: notification.readAt ?? clock.now() });
    },
  },
];
