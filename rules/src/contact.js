import countries from 'country-list';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';

// Each function takes a value as people type it, and returns its tidy form, or null if it has none.

export const CONTACT_ADVICE = {
  phone: 'Enter a phone number with its country code, such as +48 600 100 200',
  email: 'Enter an e-mail address such as name@example.com',
  country: 'Must be a two-letter country code such as PL',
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

function tidyCountry(text) {
  const code = text.trim().toUpperCase();
  return code.length === 2 && countries.getName(code) ? code : null;
}

const tidyLine = (text) => text.trim().replace(/\s+/g, ' ');

// The country comes first, since the postal code and the phone are read by it.
const TIDIERS = {
  country: tidyCountry,
  street: tidyLine,
  city: tidyLine,
  postalCode: tidyPostalCode,
  phone: tidyPhone,
  email: tidyEmail,
};

export const CONTACT_LENGTHS = {
  street: 200,
  city: 100,
  postalCode: 20,
  country: 10,
  phone: 40,
  email: 300,
};

/** Tidies the contact fields that `typed` has. Returns them, and a complaint for each that is wrong. */
export function tidyContact(typed, storedCountry) {
  const [tidy, complaints] = [{}, {}];
  for (const [field, tidier] of Object.entries(TIDIERS)) {
    if (typed[field] === undefined) continue;
    const isBlank = !typed[field]?.trim();
    tidy[field] = isBlank
      ? null
      : tidier(typed[field], 'country' in tidy ? tidy.country : storedCountry);
    if (!isBlank && tidy[field] === null) complaints[field] = CONTACT_ADVICE[field];
  }
  return { tidy, complaints };
}

/** The same for a patient's own edits: a new country rechecks the postal code, and nothing is emptied. */
export function tidyContactEdits(typed, stored) {
  const recheck = typed.country !== undefined && { postalCode: stored.postalCode };
  const { tidy, complaints } = tidyContact({ ...recheck, ...typed }, stored.country);
  for (const field of Object.keys(typed)) {
    if (tidy[field] === null && stored[field]) complaints[field] ??= 'This cannot be left empty';
  }
  return { tidy, complaints };
}

export const { getCode: countryCodeOf, getName: countryNameOf, getNames: countryNames } = countries;
