import { DataTypes } from 'sequelize';
import { key, refersTo, uuidKey } from '../database/columns.js';

const { DATE, UUID } = DataTypes;

export function defineSlotModels(sequelize) {
  const { Doctor, Facility } = sequelize.models;

  sequelize.define('Slot', { id: uuidKey(), cityId: UUID, consultationTypeId: UUID });

  const Rota = sequelize.define(
    'Rota',
    {
      consultationTypeId: key(UUID),
      facilityId: key(UUID),
      doctorId: key(UUID),
      lastStartAt: DATE,
    },
    { tableName: 'rotas' },
  );
  refersTo(Rota, { doctor: Doctor, facility: Facility });
}
