import { DataTypes } from 'sequelize';
import { refersTo, uuidKey } from '../database/columns.js';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function definePaymentModels(sequelize) {
  const Payment = sequelize.define('Payment', {
    id: uuidKey(),
    appointmentId: UUID,
    patientId: UUID,
    amountMinor: INTEGER,
    currency: TEXT,
    status: TEXT,
    isSetAside: BOOLEAN,
    providerRef: TEXT,
    checkoutUrl: TEXT,
    sheetToken: TEXT,
    moveSlotId: UUID,
    moveStartAt: DATE,
    movePriceMinor: INTEGER,
    createdAt: DATE,
    expiresAt: DATE,
    settledAt: DATE,
  });

  const Refund = sequelize.define('Refund', {
    id: uuidKey(),
    amountMinor: INTEGER,
    createdAt: DATE,
    settledAt: DATE,
  });
  refersTo(Refund, { payment: Payment });
  Payment.hasMany(Refund, { as: 'refunds', foreignKey: 'paymentId' });
}
