import { DataTypes } from 'sequelize';
import { uuidKey } from '../database/columns.js';

const { BIGINT, DATE, TEXT, UUID } = DataTypes;

export const defineChangeModel = (sequelize) =>
  sequelize.define('Change', {
    id: uuidKey(),
    position: BIGINT,
    type: TEXT,
    targetId: UUID,
    at: DATE,
    data: DataTypes.JSON,
  });
