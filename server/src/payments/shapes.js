import { z } from 'zod';
import { anId, anInstant, maybeText, named, pickerOf } from '../http/answers.js';

export const paymentShape = named('Payment', {
  id: anId,
  appointmentId: anId,
  patientId: anId,
  amountMinor: z.int(),
  currency: z.string(),
  providerRef: maybeText,
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  moveSlotId: anId.nullable().describe('The dearer slot that the visit moves to once this is paid'),
  moveStartAt: anInstant.nullable(),
  createdAt: anInstant,
  expiresAt: anInstant,
  sheetUrl: maybeText.describe('Null once it can no longer be paid'),
});

export const pickPayment = pickerOf(paymentShape);

export const isOpen = (payment) => payment.status === 'pending' && !payment.isSetAside;

export const sheetUrlOf = (payment, { publicUrl }) => `${publicUrl}/pay/${payment.sheetToken}`;

export const presentPayment = (payment, settings) => ({
  ...pickPayment(payment),
  sheetUrl: isOpen(payment) ? sheetUrlOf(payment, settings) : null,
});
