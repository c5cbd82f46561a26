import { z } from 'zod';
import { anId, anInstant, listOf, named, pickerOf } from '../http/answers.js';
import { optional } from '../http/fields.js';
import { limit, NOT_A_CURSOR } from '../http/paging.js';
import { readChanges } from './feed.js';

const changeShape = named('Change', {
  id: anId,
  type: z.enum([
    'appointment.booked',
    'appointment.rescheduled',
    'appointment.cancelled',
    'payment.succeeded',
    'payment.refunded',
    'patient.contact_changed',
    'deletion.requested',
  ]),
  targetId: anId,
  at: anInstant,
  data: z.record(z.string(), z.unknown()).describe('The record as it was after the change'),
});

const presentChange = pickerOf(changeShape);

export const changeRoutes = [
  {
    method: 'get',
    path: '/clinic/changes',
    access: 'clinic',
    summary: 'Follow what changed, oldest first',
    query: z.object({ cursor: optional(z.string().regex(/^\d{1,18}$/, NOT_A_CURSOR)), limit }),
    answer: listOf(changeShape),
    async handle({ query }, { database }) {
      const cursor = query.cursor ?? '0';
      const changes = await readChanges(database, { cursor, limit: query.limit });
      return { items: changes.map(presentChange), nextCursor: changes.at(-1)?.position ?? cursor };
    },
  },
];
