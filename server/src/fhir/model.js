import { DataTypes } from 'sequelize';
import { key } from '../database/columns.js';

const { ARRAY, DATE, INTEGER, TEXT, UUID } = DataTypes;

export const defineFhirReportModel = (sequelize) =>
  sequelize.define('FhirReport', {
    resultId: key(UUID),
    patientId: UUID,
    orderKey: UUID,
    issued: DATE,
    lastUpdated: DATE,
    stage: INTEGER,
    messageHashes: ARRAY(TEXT),
  });
