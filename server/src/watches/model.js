import { DataTypes } from 'sequelize';
import { refersTo, uuidKey } from '../database/columns.js';

const { ARRAY, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export function defineWatchModel(sequelize) {
  const { City, ConsultationType, Doctor, Facility } = sequelize.models;

  const Watch = sequelize.define('Watch', {
    id: uuidKey(),
    patientId: UUID,
    from: TEXT,
    until: TEXT,
    weekdays: ARRAY(INTEGER),
    appointmentId: UUID,
    before: DATE,
    timezone: TEXT,
    announced: JSONB,
    createdAt: DATE,
    endsAt: DATE,
  });
  refersTo(Watch, { city: City, type: ConsultationType, doctor: Doctor, facility: Facility });
}
