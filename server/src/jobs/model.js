import { DataTypes } from 'sequelize';
import { key } from '../database/columns.js';

const { DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const defineJobModel = (sequelize) =>
  sequelize.define('Job', {
    kind: key(TEXT),
    key: key(TEXT),
    payload: JSONB,
    dueAt: DATE,
    lease: UUID,
    failures: INTEGER,
  });
