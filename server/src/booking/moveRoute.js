import { z } from 'zod';
import { offerPayment } from '../payments/checkout.js';
import { paymentShape } from '../payments/shapes.js';
import { appointmentShape, presentVisit } from './shapes.js';

/** A route whose `move` returns what `moveVisit` does. A difference to pay answers 202. */
export const moveRoute = ({ move, ...route }) => ({
  ...route,
  answer: appointmentShape,
  accepted: z.object({ payment: paymentShape }),
  async handle(input, context) {
    const { visit, payment } = await move(input, context);
    return payment ? { payment: await offerPayment(context, payment) } : presentVisit(visit);
  },
  send: (response, answer) => response.status(answer.payment ? 202 : 200).json(answer),
});
