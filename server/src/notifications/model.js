import { DataTypes } from 'sequelize';
import { key, uuidKey } from '../database/columns.js';

const { DATE, TEXT, UUID } = DataTypes;

export function defineNotificationModels(sequelize) {
  sequelize.define('DeviceToken', {
    token: key(TEXT),
    patientId: UUID,
    sessionId: UUID,
    platform: TEXT,
    updatedAt: DATE,
  });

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
}
