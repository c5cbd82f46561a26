import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';

// Each function takes a value as people type it, and returns its tidy form, or null if it has none.

export const CONTACT_ADVICE = {
  phone: 'Enter a phone number with its country code, such as +48 600 100 200',
  email: 'Enter an e-mail address such as name@example.com',
  postalCode: 'This is not a postal code of that country',
};

export function tidyPhone(text, country) {
  const dialled = text.replace(/[\s()\p{Pd}\p{Cf}]/gu, '').replace(/^00/, '+');
  const phone = parsePhoneNumberFromString(dialled, {
    defaultCountry: country ?? undefined,
    extract: false,
  });
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

const MAX_EMAIL_LENGTH = 254;
const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[a-z0-9](?:[a-z0-9-]*[a-z0-9])?';
const SIMPLE_EMAIL = new RegExp(`^${ATOM}(?:\\.${ATOM})*@${LABEL}(?:\\.${LABEL})+$`, 'i');

export function tidyEmail(text) {
  const email = text.trim();
  return email.length <= MAX_EMAIL_LENGTH && SIMPLE_EMAIL.test(email) ? email : null;
}

export function tidyPostalCode(text, country) {
  const typed = text.trim().toUpperCase();
  if (!postcodeValidatorExistsForCountry(country)) return typed;

  const bare = typed.replace(/[\s\p{Pd}]/gu, '');
  const separated = [...bare].flatMap((_, at) =>
    ['-', ' '].map((separator) => bare.slice(0, at) + separator + bare.slice(at)),
  );
  return [typed, bare, ...separated].find((code) => postcodeValidator(code, country)) ?? null;
}
