import { DataTypes } from 'sequelize';
import { refersTo, uuidKey } from '../database/columns.js';

const { ARRAY, INTEGER, TEXT, UUID } = DataTypes;

export function defineCatalogueModels(sequelize) {
  const City = sequelize.define('City', { id: uuidKey(), name: TEXT });

  const Facility = sequelize.define('Facility', {
    id: uuidKey(),
    name: TEXT,
    timezone: TEXT,
    address: TEXT,
    phone: TEXT,
  });
  refersTo(Facility, { city: City });

  sequelize.define('Doctor', { id: uuidKey(), displayName: TEXT, specialty: TEXT });

  sequelize.define('ConsultationType', {
    id: uuidKey(),
    specialty: TEXT,
    mode: TEXT,
    durationMin: INTEGER,
    priceMinor: INTEGER,
    currency: TEXT,
    cityIds: ARRAY(UUID),
  });
}
