import { DataTypes, Op } from 'sequelize';
import { key, refersTo, uuidKey } from '../database/columns.js';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineBookingModels(sequelize) {
  const { ConsultationType, Doctor, Facility } = sequelize.models;

  const Appointment = sequelize.define('Appointment', {
    id: uuidKey(),
    patientId: UUID,
    slotId: UUID,
    startAt: DATE,
    endAt: DATE,
    priceMinor: INTEGER,
    currency: TEXT,
    status: TEXT,
    paymentStatus: TEXT,
    paidMinor: INTEGER,
    deskMinor: INTEGER,
    refundDueMinor: INTEGER,
    isWaived: BOOLEAN,
    payBy: DATE,
    pendingPaymentId: UUID,
    payAtVisit: BOOLEAN,
    callbackPhone: TEXT,
    cancelReason: TEXT,
    idempotencyKey: TEXT,
    createdAt: DATE,
    updatedAt: DATE,
  });
  refersTo(Appointment, { doctor: Doctor, facility: Facility, consultationType: ConsultationType });

  sequelize.define(
    'Claim',
    {
      slotId: key(UUID),
      patientId: UUID,
      appointmentId: UUID,
      heldUntil: DATE,
      paymentId: UUID,
    },
    { scopes: { holds: { where: { heldUntil: { [Op.not]: null }, paymentId: null } } } },
  );
}
