import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dateIn, daysBetween, inZone, zoneName } from './time.js';

test('the zone data reaches at least a year ahead', () => {
  const nextSummer = `${new Date().getFullYear() + 1}-07-01T12:00Z`;
  assert.equal(inZone(nextSummer, 'Europe/Warsaw').format('Z'), '+02:00');
});

test("an instant's day in a zone is the one that Intl gives", () => {
  const instants = fc.date({ min: new Date('2015'), max: new Date('2030'), noInvalidDate: true });
  const zones = fc.constantFrom('Europe/Warsaw', 'America/Los_Angeles', 'Pacific/Auckland');
  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      assert.equal(dateIn(instant, timeZone), instant.toLocaleDateString('sv', { timeZone }));
    }),
    { seed: 1 },
  );
});

test('dates count whole days across a change of the clocks', () => {
  assert.equal(daysBetween('2027-03-27', '2027-03-29'), 2);
  assert.equal(addDays('2027-10-30', 2), '2027-11-01');
});

test('only zones that name a place are accepted', () => {
  assert.deepEqual(['europe/warsaw', 'UTC', 'CET', '+01:00', 'Mars/Olympus'].map(zoneName), [
    'Europe/Warsaw',
    'UTC',
    null,
    null,
    null,
  ]);
});
