import { z } from 'zod';
import { anId, named } from '../http/answers.js';

export const consultationMode = z.enum(['in_person', 'telephone']);

export const cityShape = named('City', { id: anId, name: z.string() });

export const facilityShape = named('Facility', {
  id: anId,
  cityId: anId,
  name: z.string(),
  timezone: z.string(),
  address: z.string(),
  phone: z.string(),
  city: cityShape,
});

export const doctorShape = named('Doctor', {
  id: anId,
  displayName: z.string(),
  specialty: z.string(),
});

export const consultationTypeShape = named('ConsultationType', {
  id: anId,
  specialty: z.string(),
  mode: consultationMode,
  durationMin: z.int(),
  priceMinor: z.int(),
  currency: z.string(),
});
