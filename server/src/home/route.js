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
    onlinePayment: z.boolean(),
  }),
  async handle({ patientId }, { database, clock, processor }) {
    const [upcoming, unreadNotifications] = await Promise.all([
      listVisits(database, patientId, { scope: 'upcoming', limit: 1 }, clock.now()),
      database.Notification.count({ where: { patientId, readAt: null } }),
    ]);
    return {
      nextAppointment: upcoming.items[0] ?? null,
      unreadNotifications,
      onlinePayment: Boolean(processor),
    };
  },
};
