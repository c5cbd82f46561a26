import { publishRoute } from '../http/publishRoute.js';
import { publishedPatient, storePatients } from './publishPatients.js';
import { patientShape, presentPatient } from './shapes.js';

export const profileRoutes = [
  {
    method: 'get',
    path: '/profile',
    access: 'patient',
    summary: "Read the patient's own details",
    answer: patientShape,
    handle: async ({ patientId }, { database }) =>
      presentPatient(await database.Patient.findByPk(patientId)),
  },
  publishRoute({
    path: '/clinic/patients',
    summary: 'Publish patients',
    item: publishedPatient,
    distinctFields: ['id', 'identityId'],
    store: storePatients,
  }),
];
