import { z } from 'zod';
import { listOf } from '../http/answers.js';
import { amountMinor, id, idInPath, instant, optional, text } from '../http/fields.js';
import { pageQuery } from '../http/paging.js';
import { withOpenPatientLocked } from '../profile/withPatientLocked.js';
import { bookVisit } from './book.js';
import { cancelVisit } from './cancel.js';
import { moveVisit } from './move.js';
import { moveRoute } from './moveRoute.js';
import {
  appointmentShape,
  BOOKING_ERRORS,
  CHANGE_ERRORS,
  MOVE_ERRORS,
  presentVisit,
} from './shapes.js';
import { findOwnVisit, listVisits } from './visits.js';

const chosenSlot = z.object({
  slotId: id,
  priceMinor: optional(amountMinor).describe('The price that the patient saw'),
  shown: optional(z.object({ startAt: instant, doctorId: id, facilityId: id })).describe(
    'What else the patient saw. A slot that the clinic has changed since is unavailable.',
  ),
});

const changeOwnVisit = (change) => (input, context) =>
  withOpenPatientLocked(context, input.patientId, async (work) => {
    const visit = await findOwnVisit(work, input.patientId, input.params.id);
    return change(work, visit, input.body);
  });

export const appointmentRoutes = [
  {
    method: 'post',
    path: '/appointments',
    access: 'patient',
    summary: 'Book a slot',
    headers: z.object({
      'idempotency-key': optional(text()).describe('A repeated key answers with the first booking'),
    }),
    body: chosenSlot.extend({ payAtVisit: z.boolean(), callbackPhone: optional(text(40)) }),
    status: 201,
    answer: appointmentShape,
    errors: BOOKING_ERRORS,
    handle: ({ patientId, headers, body }, context) =>
      withOpenPatientLocked(context, patientId, (work) =>
        bookVisit(work, { ...body, idempotencyKey: headers['idempotency-key'] }),
      ).then(presentVisit),
  },
  {
    method: 'get',
    path: '/appointments',
    access: 'patient',
    summary: 'List upcoming visits, soonest first, or past and cancelled ones, latest first',
    query: pageQuery.extend({ scope: z.enum(['upcoming', 'past']).default('upcoming') }),
    answer: listOf(appointmentShape),
    handle: ({ patientId, query }, { database, clock }) =>
      listVisits(database, patientId, query, clock.now()),
  },
  {
    method: 'get',
    path: '/appointments/:id',
    access: 'patient',
    summary: 'Read a visit',
    params: idInPath,
    answer: appointmentShape,
    errors: ['not_found'],
    handle: ({ patientId, params }, context) =>
      findOwnVisit(context, patientId, params.id).then(presentVisit),
  },
  moveRoute({
    method: 'patch',
    path: '/appointments/:id',
    access: 'patient',
    summary: 'Move a visit to another slot',
    params: idInPath,
    body: chosenSlot,
    errors: MOVE_ERRORS,
    move: changeOwnVisit(moveVisit),
  }),
  {
    method: 'post',
    path: '/appointments/:id/cancel',
    access: 'patient',
    summary: 'Cancel a visit',
    params: idInPath,
    body: z.object({ reason: text(500) }),
    answer: appointmentShape,
    errors: CHANGE_ERRORS,
    handle: (input, context) => changeOwnVisit(cancelVisit)(input, context).then(presentVisit),
  },
];
