import { col, fn } from 'sequelize';
import { z } from 'zod';
import { appointmentShape } from '../booking/shapes.js';
import { listVisits } from '../booking/visits.js';

export const homeRoute = {
  method: 'get',
  path: '/home',
  access: 'patient',
  summary: 'Read what the Home screen shows',
  answer: z.object({
    nextAppointment: appointmentShape.nullable(),
    unreadNotifications: z.int(),
    notificationCount: z.int().describe('When it changes, the phone syncs'),
    newResults: z.int(),
    onlinePayment: z.boolean(),
  }),
  async handle({ patientId }, { database, clock, processor }) {
    const [upcoming, newResults, notifications] = await Promise.all([
      listVisits(database, patientId, { scope: 'upcoming', limit: 1 }, clock.now()),
      database.Result.count({ where: { patientId, published: true, isRead: false } }),
      database.Notification.findOne({
        attributes: [
          [fn('count', col('id')), 'total'],
          [fn('count', col('read_at')), 'read'],
        ],
        where: { patientId },
        raw: true,
      }),
    ]);
    return {
      nextAppointment: upcoming.items[0] ?? null,
      unreadNotifications: notifications.total - notifications.read,
      notificationCount: Number(notifications.total),
      newResults,
      onlinePayment: Boolean(processor),
    };
  },
};
