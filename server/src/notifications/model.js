import { DataTypes } from 'sequelize';
import { uuidKey } from '../database/columns.js';

const { DATE, TEXT, UUID } = DataTypes;

export const defineNotificationModel = (sequelize) =>
  sequelize.define('Notification', {
    id: uuidKey(),
    patientId: UUID,
    type: TEXT,
    title: TEXT,
    body: TEXT,
    targetId: UUID,
    createdAt: DATE,
    readAt: DATE,
  });
