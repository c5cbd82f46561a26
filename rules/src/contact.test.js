import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { tidyEmail, tidyPhone, tidyPostalCode } from './contact.js';

test('a phone number is the same however it is spaced or prefixed', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '–', '\u00a0', '(', ')'), { minLength: 9 });
  fc.assert(
    fc.property(fc.constantFrom('', '+48', '0048', '(+48) '), gaps, (prefix, gap) => {
      const typed = prefix + [...'600100200'].map((digit, at) => digit + gap[at]).join('');
      assert.equal(tidyPhone(typed, 'PL'), '+48600100200');
    }),
    { seed: 1 },
  );
});

test('what cannot be rung is no phone number', () => {
  for (const typed of ['12ab', '', '+48 600', 'call 600100200', '+48600100200 ext. 4']) {
    assert.equal(tidyPhone(typed, 'PL'), null, typed);
  }
  assert.equal(tidyPhone('600100200', null), null);
});

test('an e-mail address is one plain address of 254 characters at most', () => {
  assert.equal(tidyEmail("  o'neil+app@example.com\n"), "o'neil+app@example.com");
  const tooLong = `${'a'.repeat(243)}@example.com`;
  for (const typed of [
    'anna',
    'a@b',
    'a..b@c.pl',
    'a@b.pl,c@d.pl',
    'a@b.pl\nBcc: c@d.pl',
    tooLong,
  ]) {
    assert.equal(tidyEmail(typed), null, typed);
  }
});

test("a postal code takes its country's form", () => {
  assert.equal(tidyPostalCode('00950', 'PL'), '00-950');
  assert.equal(tidyPostalCode(' 00 950 ', 'PL'), '00-950');
  assert.equal(tidyPostalCode('sw1a 1aa', 'GB'), 'SW1A 1AA');
  assert.equal(tidyPostalCode('0095', 'PL'), null);
  assert.equal(tidyPostalCode('abc', 'ZZ'), 'ABC');
});
