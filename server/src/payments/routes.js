import { formatMoney } from '@arnika/rules/money';
import { idInPath } from '../http/fields.js';
import { orNotFound } from '../http/problem.js';
import { webPage } from '../http/webPage.js';
import { askProcessor, ensureCheckout, offerPayment, startPayment, tryNow } from './checkout.js';
import { isOpen, paymentShape, presentPayment } from './shapes.js';

const BACK_TO_APP = { label: 'Back to Arnika', href: 'arnika://' };

const findByToken = (database, { token }) =>
  database.Payment.findOne({ where: { sheetToken: token } });

export const paymentRoutes = [
  {
    method: 'post',
    path: '/appointments/:id/payments',
    access: 'patient',
    summary: 'Start paying for a visit, or get the payment that is pending',
    params: idInPath,
    answer: paymentShape,
    errors: ['not_found', 'nothing_to_pay', 'no_online_payment'],
    handle: async ({ patientId, params }, context) =>
      offerPayment(context, await startPayment(context, patientId, params.id)),
  },
  {
    method: 'get',
    path: '/payments/:id',
    access: 'patient',
    summary: 'Read a payment. While it is pending, this asks the processor.',
    params: idInPath,
    answer: paymentShape,
    errors: ['not_found'],
    async handle({ patientId, params: { id } }, context) {
      const payment = orNotFound(
        await context.database.Payment.findOne({ where: { id, patientId } }),
      );
      await tryNow(askProcessor, context, payment);
      return presentPayment(await payment.reload(), context.settings);
    },
  },
  webPage({
    path: '/pay/:token',
    summary: "The payment sheet, which leads to the processor's checkout",
    async handle({ params }, context) {
      const payment = await findByToken(context.database, params);
      if (!payment || !isOpen(payment) || payment.expiresAt <= context.clock.now()) {
        return {
          status: 404,
          title: 'This payment page has closed',
          text: 'The app shows whether your visit is paid.',
          action: BACK_TO_APP,
        };
      }

      await tryNow(ensureCheckout, context, payment);
      const { checkoutUrl, amountMinor, currency } = payment;
      if (!checkoutUrl) {
        return {
          status: 503,
          title: 'Payment is not available just now',
          text: 'Nothing was taken.',
          action: { label: 'Try again', href: params.token },
        };
      }
      return {
        title: formatMoney(amountMinor, currency),
        text: 'Arnika never sees your card details.',
        action: { label: 'Continue to payment', href: checkoutUrl },
      };
    },
  }),
  webPage({
    path: '/pay/:token/return',
    summary: 'Where the checkout sends the patient back to. Opening it proves nothing.',
    handle: () => ({
      title: 'Return to the app',
      text: 'It will show the outcome of your payment.',
      action: BACK_TO_APP,
    }),
  }),
];
