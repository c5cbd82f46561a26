import { z } from 'zod';
import { anId, anInstant, listOf, named, pickerOf } from '../http/answers.js';
import { idInPath, text } from '../http/fields.js';
import { findPage, pageQuery } from '../http/paging.js';
import { orNotFound } from '../http/problem.js';
import { reviseRecord, revisionRoute, revisionFields } from '../profile/reviseRecord.js';
import { notify } from './notify.js';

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
  {
    method: 'post',
    path: '/device-tokens',
    access: 'patient',
    summary: "Register a phone's push token. It belongs to the session that sent it last.",
    body: z.object({
      token: z.string().regex(/^[!-~]{1,2000}$/, 'Must be up to 2,000 visible ASCII characters'),
      platform: z.enum(['ios', 'android']),
    }),
    handle: ({ patientId, sessionId, body }, { database, clock }) =>
      database.DeviceToken.upsert({ ...body, patientId, sessionId, updatedAt: clock.now() }),
  },
  revisionRoute({
    path: '/clinic/notifications/:id',
    summary: 'Send a patient a general message, which is shown only inside the app',
    body: z.object({ patientId: revisionFields.patientId, title: text(), body: text(4000) }),
    store: (work, message) =>
      reviseRecord(work, work.database.Notification, message, (stored) =>
        stored.isNewRecord
          ? notify(work, [{ ...message, type: 'general' }])
          : stored.update(message, { transaction: work.transaction }),
      ),
  }),
];
