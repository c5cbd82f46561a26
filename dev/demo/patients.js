import { LOCKED_LOGIN, TEST_LOGIN } from '../logins.js';
import { idOf } from './ids.js';

const patientOf = (identityId, firstName, lastName) => ({
  id: idOf(identityId),
  identityId,
  firstName,
  lastName,
  nationalIdMasked: '*******0000',
  birthDate: '1988-04-12',
});

export const anna = {
  ...patientOf(TEST_LOGIN.identityId, 'Anna', 'Przykładowa'),
  // She is the only login that works, so a restart undoes a deletion.
  reopen: true,
  street: 'Lawendowa 4/7',
  city: 'Warszawa',
  postalCode: '00-001',
  country: 'PL',
  phone: '+48500000000',
  email: 'anna@example.com',
  identifiers: [{ system: 'urn:example:patients', value: 'A-1001' }],
};

export const lockedOut = patientOf(LOCKED_LOGIN.identityId, 'Jan', 'Zablokowany');

/** Somebody with no login, who exists to make one slot booked. */
export const occupantOf = (slot) => patientOf(`occupant of ${slot.id}`, 'Other', 'Patient');
