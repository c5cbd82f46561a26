import { DataTypes } from 'sequelize';
import { uuidKey } from '../database/columns.js';

const { DATE, DATEONLY, JSONB, TEXT } = DataTypes;

export const definePatientModel = (sequelize) =>
  sequelize.define('Patient', {
    id: uuidKey(),
    identityId: TEXT,
    firstName: TEXT,
    lastName: TEXT,
    nationalIdMasked: TEXT,
    birthDate: DATEONLY,
    street: TEXT,
    city: TEXT,
    postalCode: TEXT,
    country: TEXT,
    phone: TEXT,
    email: TEXT,
    identifiers: JSONB,
    contactEdits: JSONB,
    pendingEmail: TEXT,
    emailLinkHash: TEXT,
    emailLinkExpiresAt: DATE,
    closedAt: DATE,
    updatedAt: DATE,
  });
