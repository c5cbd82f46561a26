import { DataTypes } from 'sequelize';
import { uuidKey } from '../database/columns.js';

const { DATE, TEXT, UUID } = DataTypes;

export const defineDeletionModel = (sequelize) =>
  sequelize.define('DeletionRequest', {
    id: uuidKey(),
    patientId: UUID,
    requestedAt: DATE,
    status: TEXT,
    reason: TEXT,
  });
