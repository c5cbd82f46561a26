import { DataTypes } from 'sequelize';
import { key } from '../database/columns.js';

const { ARRAY, DATE, INTEGER, TEXT, UUID } = DataTypes;

export const defineFhirReportModel = (sequelize) =>
  sequelize.define('FhirReport', {
    resultId: key(UUID),
    patientId: UUID,
    keys: ARRAY(UUID),
    orderKey: UUID,
    effective: TEXT,
    versionId: INTEGER,
    issued: DATE,
    lastUpdated: DATE,
    stage: INTEGER,
    messageHashes: ARRAY(TEXT),
  });
