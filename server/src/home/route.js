import { z } from 'zod';
import { appointmentShape } from '../booking/shapes.js';
import { listVisits } from '../booking/visits.js';
import { anId } from '../http/answers.js';

export const homeRoute = {
  method: 'get',
  path: '/home',
  access: 'patient',
  summary: 'Read what the Home screen shows',
  answer: z.object({
    nextAppointment: appointmentShape.nullable(),
    unreadNotifications: z.int(),
    newResults: z.int(),
    latestNotificationId: anId.nullable().describe('When it changes, the phone syncs'),
    onlinePayment: z.boolean(),
  }),
  async handle({ patientId }, { database, clock, processor }) {
    const [upcoming, unreadNotifications, newResults, latest] = await Promise.all([
      listVisits(database, patientId, { scope: 'upcoming', limit: 1 }, clock.now()),
      database.Notification.count({ where: { patientId, readAt: null } }),
      database.Result.count({ where: { patientId, published: true, isRead: false } }),
      database.Notification.findOne({
        attributes: ['id'],
        where: { patientId },
        order: [['createdAt', 'DESC']],
      }),
    ]);
    return {
      nextAppointment: upcoming.items[0] ?? null,
      unreadNotifications,
      newResults,
      latestNotificationId: latest?.id ?? null,
      onlinePayment: Boolean(processor),
    };
  },
};
