import { DataTypes } from 'sequelize';
import { refersTo, uuidKey } from '../database/columns.js';

const { DATE, DATEONLY, JSONB, TEXT, UUID } = DataTypes;

export function definePrescriptionModel(sequelize) {
  const Prescription = sequelize.define('Prescription', {
    id: uuidKey(),
    patientId: UUID,
    issuedAt: DATE,
    status: TEXT,
    validFrom: DATEONLY,
    validUntil: DATEONLY,
    timezone: TEXT,
    accessCode: TEXT,
    prescriptionKey: TEXT,
    qrPayload: TEXT,
    items: JSONB,
    clinicUpdatedAt: DATE,
    remindedOf: DATEONLY,
  });
  refersTo(Prescription, { doctor: sequelize.models.Doctor });
}
