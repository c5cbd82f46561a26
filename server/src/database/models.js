import { defineBookingModels } from '../booking/models.js';
import { defineCatalogueModels } from '../catalogue/models.js';
import { defineChangeModel } from '../changes/model.js';
import { defineDeletionModel } from '../deletion/model.js';
import { defineFhirReportModel } from '../fhir/model.js';
import { defineJobModel } from '../jobs/model.js';
import { defineNotificationModels } from '../notifications/model.js';
import { definePaymentModels } from '../payments/models.js';
import { definePrescriptionModel } from '../prescriptions/model.js';
import { definePatientModel } from '../profile/model.js';
import { defineResultModels } from '../results/model.js';
import { defineSessionModels } from '../sign-in/models.js';
import { defineSlotModels } from '../slots/models.js';
import { defineWatchModel } from '../watches/model.js';

// A model comes after those that it refers to.
const definitions = [
  defineCatalogueModels,
  definePatientModel,
  defineSessionModels,
  defineSlotModels,
  defineBookingModels,
  defineWatchModel,
  definePrescriptionModel,
  defineResultModels,
  defineFhirReportModel,
  definePaymentModels,
  defineDeletionModel,
  defineNotificationModels,
  defineChangeModel,
  defineJobModel,
];

export function defineModels(sequelize) {
  for (const define of definitions) define(sequelize);
  return sequelize.models;
}
