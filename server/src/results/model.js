import { DataTypes } from 'sequelize';
import { key, refersTo, uuidKey } from '../database/columns.js';

const { BLOB, BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export function defineResultModels(sequelize) {
  const Result = sequelize.define('Result', {
    id: uuidKey(),
    patientId: UUID,
    kind: TEXT,
    title: TEXT,
    takenAt: TEXT,
    sortsAt: DATE,
    timezone: TEXT,
    doctorName: TEXT,
    series: TEXT,
    followUpTypeId: UUID,
    conclusion: TEXT,
    reportText: TEXT,
    items: JSONB,
    attachments: JSONB,
    version: INTEGER,
    contentHash: TEXT,
    published: BOOLEAN,
    shownHash: TEXT,
    publishedAt: DATE,
    correctedAt: DATE,
    isRead: BOOLEAN,
    clinicUpdatedAt: DATE,
  });
  refersTo(Result, { facility: sequelize.models.Facility });

  sequelize.define('ResultVersion', {
    resultId: key(UUID),
    version: key(INTEGER),
    content: JSONB,
    storedAt: DATE,
  });

  sequelize.define('Attachment', { id: uuidKey(), resultId: UUID, bytes: BLOB });
}
