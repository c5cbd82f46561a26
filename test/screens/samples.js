import { february, NOW } from '../support/dates.js';

export const listOf = (...items) => ({ items, nextCursor: null });

const city = { id: 'city', name: 'Warszawa' };

export const type = {
  id: 'type',
  specialty: 'Dermatology',
  mode: 'in_person',
  durationMin: 20,
  priceMinor: 22000,
  currency: 'PLN',
};

export const slot = {
  id: 'slot',
  doctorId: 'doctor',
  facilityId: 'facility',
  consultationTypeId: type.id,
  startAt: february(4, '17:20'),
  endAt: february(4, '17:40'),
  priceMinor: 22000,
  currency: 'PLN',
  doctor: { id: 'doctor', displayName: 'Dr Joanna Wrona', specialty: 'Dermatologist' },
  facility: {
    id: 'facility',
    cityId: city.id,
    city,
    name: 'Wola Centre',
    timezone: 'Europe/Warsaw',
    address: 'Przykładowa 20',
    phone: '+48 22 000 00 01',
  },
  consultationType: type,
};

export const visit = {
  id: 'visit',
  slot,
  consultationTypeId: type.id,
  status: 'booked',
  paymentStatus: 'unpaid',
  payAtVisit: true,
  priceMinor: 22000,
  paidMinor: 0,
  deskMinor: 0,
  refundDueMinor: 0,
  changeableUntil: february(3, '17:20'),
  createdAt: NOW,
};

export const patient = {
  id: 'patient',
  firstName: 'Anna',
  lastName: 'Testowa',
  nationalIdMasked: '*******1234',
  country: 'PL',
  phone: '+48600100200',
};

export const home = {
  unreadNotifications: 0,
  notificationCount: 0,
  newResults: 0,
  onlinePayment: false,
};

const session = { accessToken: 'access', refreshToken: 'refresh', expiresIn: 900, patient };

/** A patient with no records, in a city with one free slot. */
export const USUAL_ANSWERS = {
  'GET /health': {},
  'POST /auth/login': session,
  'POST /auth/refresh': { ...session, accessToken: 'renewed' },
  'POST /auth/logout': '',
  'GET /home': home,
  'GET /profile': patient,
  'GET /appointments': listOf(),
  'GET /slot-watches': listOf(),
  'GET /notifications': listOf(),
  'GET /deletion-requests': listOf(),
  'GET /prescriptions': listOf(),
  'GET /results': listOf(),
  'GET /results/versions': listOf(),
  'GET /cities': listOf(city),
  'GET /consultation-types': listOf({ ...type, earliest: slot }),
  'GET /slots/earliest': { slot },
  'GET /slots/filters': { doctors: [slot.doctor], facilities: [slot.facility] },
  'POST /slots/slot/hold': { slot, expiresIn: 600 },
  'DELETE /slots/slot/hold': '',
  'POST /appointments': visit,
  'GET /appointments/visit': visit,
};

/** The answers for a patient whose one upcoming visit is this. */
export const withVisit = (upcoming) => ({
  'GET /appointments': ({ params }) => (params.scope === 'upcoming' ? listOf(upcoming) : listOf()),
  'GET /appointments/visit': upcoming,
});
