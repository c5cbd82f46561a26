import { z } from 'zod';
import { id, idInPath, optional, text } from '../http/fields.js';
import { moveRoute } from './moveRoute.js';
import { amendVisit, bookOrMove } from './reception.js';
import { appointmentShape, CHANGE_ERRORS, MOVE_ERRORS, presentVisit } from './shapes.js';

const actor = optional(z.enum(['patient', 'reception'])).describe(
  "By default the patient's rules apply. Reception is exempt from lead time, cutoff and limits.",
);

const ON_ONE_VISIT = {
  path: '/clinic/appointments/:id',
  access: 'clinic',
  params: idInPath,
  answer: appointmentShape,
};

export const receptionRoutes = [
  moveRoute({
    ...ON_ONE_VISIT,
    method: 'put',
    summary: 'Book a visit under this id, or move it',
    body: z.object({ patientId: id, slotId: id, actor, callbackPhone: optional(text(40)) }),
    errors: [...MOVE_ERRORS, 'patient_changed'],
    move: ({ params, body }, context) => bookOrMove(context, { ...body, id: params.id }),
  }),
  {
    ...ON_ONE_VISIT,
    method: 'patch',
    summary: 'Cancel or close a visit, or record its payment at the desk',
    body: z
      .object({
        status: optional(z.enum(['cancelled', 'completed', 'no_show'])),
        reason: optional(text(500)).describe('Why it was cancelled. The patient sees this.'),
        paymentStatus: optional(z.enum(['paid', 'not_required'])),
        actor,
      })
      .refine(({ status, paymentStatus }) => status || paymentStatus, {
        path: ['status'],
        message: 'Is required, unless there is a paymentStatus',
      }),
    errors: CHANGE_ERRORS,
    handle: ({ params, body }, context) => amendVisit(context, params.id, body).then(presentVisit),
  },
];
