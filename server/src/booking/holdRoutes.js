import { z } from 'zod';
import { anInstant } from '../http/answers.js';
import { id, idInPath, optional } from '../http/fields.js';
import { withFilters } from '../slots/filters.js';
import { slotShape } from '../slots/shapes.js';
import { holdSlot, releaseHold } from './holds.js';
import { MOVE_ERRORS } from './shapes.js';

export const holdRoutes = [
  {
    method: 'post',
    path: '/slots/:id/hold',
    access: 'patient',
    summary: "Hold a slot for ten minutes, in place of the patient's last hold",
    params: idInPath,
    body: z.object({
      appointmentId: optional(id).describe('The visit that is being moved'),
      orNext: optional(withFilters()).describe(
        'If the slot is gone, the next one that passes these filters is held for two minutes. ' +
          'The 409 names it as `next`.',
      ),
    }),
    answer: z.object({
      slot: slotShape,
      heldUntil: anInstant,
      expiresIn: z.int().describe("Seconds left, for a countdown that ignores the phone's clock"),
    }),
    errors: MOVE_ERRORS,
    handle: ({ patientId, params, body: { appointmentId, orNext } }, context) =>
      holdSlot(context, patientId, {
        slotId: params.id,
        appointmentId: appointmentId ?? orNext?.appointmentId,
        orNext,
      }),
  },
  {
    method: 'delete',
    path: '/slots/:id/hold',
    access: 'patient',
    summary: 'Release a hold',
    params: idInPath,
    handle: ({ patientId, params }, { database }) => releaseHold(database, patientId, params.id),
  },
];
