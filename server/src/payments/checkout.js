import { PAYMENT_TIME } from '@arnika/rules/booking';
import { dueOf } from '@arnika/rules/money';
import { after, HOUR, SECOND } from '@arnika/rules/time';
import { findOwnVisit, findVisit } from '../booking/visits.js';
import { Problem } from '../http/problem.js';
import { withPatientLocked } from '../profile/withPatientLocked.js';
import { saveAndBalance } from './balance.js';
import { keepOpenPayment, PAYMENT_JOB, recordPayment } from './records.js';
import { settlePayment } from './settle.js';
import { presentPayment, sheetUrlOf } from './shapes.js';

const anyPayment = () => true;

export const startPayment = (context, patientId, appointmentId) =>
  withPatientLocked(context, patientId, async (work) => {
    const visit = await findOwnVisit(work, patientId, appointmentId);
    const open = await keepOpenPayment(work, visit, anyPayment);
    if (open) return open;
    if (dueOf(visit) === 0) throw new Problem('nothing_to_pay');
    if (!work.canPayOnline) throw new Problem('no_online_payment');

    const payment = await recordPayment(work, visit, {
      amountMinor: dueOf(visit),
      lifetime: PAYMENT_TIME,
    });
    await saveAndBalance(work, visit);
    return payment;
  });

export async function ensureCheckout({ processor, settings }, payment) {
  if (payment.providerRef) return;
  const { id: paymentId, amountMinor, currency } = payment;
  const returnUrl = `${sheetUrlOf(payment, settings)}/return`;
  const { providerRef, url } = await processor.createCheckout({
    paymentId,
    amountMinor,
    currency,
    returnUrl,
  });
  await payment.update({ providerRef, checkoutUrl: url });
}

/** Asks the processor about a pending payment, and settles it if the answer is final. */
export async function askProcessor(context, payment) {
  if (payment.status !== 'pending') return;
  // Even for one that is set aside: an earlier attempt may have created its checkout unheard.
  await ensureCheckout(context, payment);
  const status = await context.processor.getStatus({ providerRef: payment.providerRef });
  if (status !== 'pending') await settlePayment(context, payment, status);
}

/** For a step that the background work repeats anyway, so that its failure need not fail a request. */
export const tryNow = (step, context, payment) =>
  step(context, payment).catch((error) =>
    context.logger.warn({ error, paymentId: payment.id }, 'The processor failed'),
  );

/** A payment that the patient is about to make, with its checkout ready if the processor answers. */
export async function offerPayment(context, payment) {
  await tryNow(ensureCheckout, context, payment);
  return presentPayment(payment, context.settings);
}

const cancelCheckout = async ({ processor }, { providerRef }) =>
  providerRef && processor.cancelCheckout({ providerRef });

const expire = (context, { patientId, appointmentId }) =>
  withPatientLocked(context, patientId, async (work) => {
    const visit = await findVisit(work, { id: appointmentId });
    await keepOpenPayment(work, visit, anyPayment);
    await saveAndBalance(work, visit);
  });

export const paymentJob = {
  kind: PAYMENT_JOB,
  // These mostly wait, and a slow processor must not push the checks minutes apart.
  batchSize: 50,
  async run({ id }, context) {
    const payment = await context.database.Payment.findByPk(id);
    const now = context.clock.now();
    const { isSetAside, expiresAt, createdAt } = payment;
    if (payment.status !== 'pending') return null;

    if (isSetAside) await tryNow(cancelCheckout, context, payment);
    await tryNow(askProcessor, context, payment);
    if (!isSetAside && expiresAt <= now) await expire(context, payment);

    // Every few seconds at first, then less often. The next run is the one that sees it settled.
    const next = after(now, Math.min(5 * SECOND + (now - createdAt) / 20, HOUR));
    return expiresAt > now && expiresAt < next ? expiresAt : next;
  },
};
