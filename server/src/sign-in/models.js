import { DataTypes } from 'sequelize';
import { key, refersTo, uuidKey } from '../database/columns.js';

const { ARRAY, DATE, TEXT, UUID } = DataTypes;

export function defineSessionModels(sequelize) {
  const Session = sequelize.define('Session', {
    id: uuidKey(),
    familyHash: TEXT,
    usedHash: TEXT,
    successorHashes: ARRAY(TEXT),
    signedInAt: DATE,
    portalCheckedAt: DATE,
    expiresAt: DATE,
  });
  refersTo(Session, { patient: sequelize.models.Patient });

  sequelize.define('AccessToken', {
    hash: key(TEXT),
    sessionId: UUID,
    patientId: UUID,
    expiresAt: DATE,
  });
}
