import { z } from 'zod';
import { publishRoute } from '../http/publishRoute.js';
import { editContact } from './editContact.js';
import { emailLinkRoutes } from './emailLink.js';
import { publishedPatient, storePatients } from './publishPatients.js';
import { contactFields, patientShape, presentPatient } from './shapes.js';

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
  {
    method: 'patch',
    path: '/profile',
    access: 'patient',
    summary: 'Change contact details. A new e-mail address counts once it is confirmed.',
    body: z.object(contactFields),
    answer: patientShape,
    handle: ({ patientId, body }, context) =>
      editContact(context, patientId, body).then(presentPatient),
  },
  ...emailLinkRoutes,
  publishRoute({
    path: '/clinic/patients',
    summary: 'Publish patients',
    item: publishedPatient,
    distinctFields: ['id', 'identityId'],
    store: storePatients,
  }),
];
