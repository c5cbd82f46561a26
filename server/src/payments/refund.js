import { Op } from 'sequelize';
import { findVisit } from '../booking/visits.js';
import { recordChange } from '../changes/feed.js';
import { withPatientLocked } from '../profile/withPatientLocked.js';
import { saveAndBalance } from './balance.js';
import { tellOfMoney } from './messages.js';
import { REFUND_JOB } from './records.js';
import { pickPayment } from './shapes.js';

async function settleRefund(work, { id, payment, amountMinor }) {
  const {
    database: { Payment, Refund },
    transaction,
    now,
  } = work;
  const [settledCount] = await Refund.update(
    { settledAt: now },
    { where: { id, settledAt: null }, transaction },
  );
  if (settledCount === 0) return;

  const returned = await Refund.sum('amountMinor', {
    where: { paymentId: payment.id, settledAt: { [Op.not]: null } },
    transaction,
  });
  const status = returned === payment.amountMinor ? 'refunded' : 'succeeded';
  await Payment.update({ status }, { where: { id: payment.id }, transaction });

  const visit = await saveAndBalance(work, await findVisit(work, { id: payment.appointmentId }));
  await recordChange(work, 'payment.refunded', {
    ...pickPayment(payment),
    status,
    refund: { id, amountMinor },
  });
  await tellOfMoney(work, visit, 'refunded', amountMinor);
}

export const refundJob = {
  kind: REFUND_JOB,
  async run({ id }, context) {
    const refund = await context.database.Refund.findByPk(id, { include: 'payment' });
    if (refund.settledAt) return;
    const { providerRef, patientId } = refund.payment;
    await context.processor.refund({ refundId: id, providerRef, amountMinor: refund.amountMinor });
    await withPatientLocked(context, patientId, (work) => settleRefund(work, refund));
  },
};
