import { DAY } from '@arnika/rules/time';
import { z } from 'zod';
import { amountMinor, id, idInPath, instant, optional } from '../http/fields.js';
import { publishRoute } from '../http/publishRoute.js';
import { storeSlots, withdrawSlot } from './publishing.js';

const publishedSlot = z
  .object({
    id,
    facilityId: id,
    doctorId: id,
    consultationTypeId: id,
    startAt: instant,
    endAt: instant,
    priceMinor: optional(amountMinor).describe("Without one, the slot has its type's price"),
  })
  .refine(({ startAt, endAt }) => endAt > startAt && endAt - startAt <= DAY, {
    path: ['endAt'],
    message: 'Must be after startAt, by 24 hours at most',
    when: ({ issues }) => issues.length === 0,
  });

export const slotPublishingRoutes = [
  publishRoute({
    path: '/clinic/slots',
    summary: 'Publish slots',
    item: publishedSlot,
    errors: ['slot_booked'],
    store: storeSlots,
  }),
  {
    method: 'delete',
    path: '/clinic/slots/:id',
    access: 'clinic',
    summary: 'Withdraw a slot',
    params: idInPath,
    answer: z.object({}),
    errors: ['slot_booked'],
    async handle({ params }, { database }) {
      await withdrawSlot(database, params.id);
      return {};
    },
  },
];
