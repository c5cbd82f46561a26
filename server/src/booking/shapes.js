import { changeableUntil } from '@arnika/rules/booking';
import { z } from 'zod';
import { anId, anInstant, maybeText, named, pickerOf } from '../http/answers.js';
import { slotShape } from '../slots/shapes.js';

export const appointmentShape = named('Appointment', {
  id: anId,
  patientId: anId,
  slotId: anId,
  consultationTypeId: anId,
  status: z.enum(['booked', 'rescheduled', 'cancelled', 'completed', 'no_show']),
  paymentStatus: z.enum(['unpaid', 'pending', 'paid', 'refunded', 'not_required']),
  payAtVisit: z.boolean(),
  callbackPhone: maybeText,
  cancelReason: maybeText,
  priceMinor: z.int(),
  paidMinor: z.int().describe('What the clinic holds for this visit'),
  deskMinor: z.int().describe('The part of paidMinor that was taken at the desk'),
  refundDueMinor: z.int().describe('The part of paidMinor that is on its way back'),
  pendingPaymentId: anId.nullable(),
  changeableUntil: anInstant,
  payBy: anInstant.nullable(),
  createdAt: anInstant,
  updatedAt: anInstant,
  slot: slotShape,
});

const pickAppointment = pickerOf(appointmentShape);

export const presentVisit = (visit) =>
  pickAppointment({
    ...visit,
    changeableUntil: changeableUntil(visit.startAt),
    slot: { ...visit, id: visit.slotId, state: visit.status === 'cancelled' ? 'free' : 'taken' },
  });

export const BOOKING_ERRORS = [
  'slot_unavailable',
  'too_many_upcoming',
  'same_type_same_day',
  'overlaps_visit',
  'prepayment_required',
  'phone_required',
  'price_changed',
];

export const CHANGE_ERRORS = ['not_found', 'past_cutoff', 'not_active'];

export const MOVE_ERRORS = [...BOOKING_ERRORS, ...CHANGE_ERRORS, 'different_type'];
