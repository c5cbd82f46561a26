import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysLeft, standingAt } from './prescriptions.js';

const CODES = { qrPayload: 'payload', accessCode: '0042', prescriptionKey: 'key' };
const prescription = {
  ...CODES,
  status: 'active',
  validUntil: '2027-02-10',
  timezone: 'Europe/Warsaw',
};

test('the last day counts until midnight in its own zone', () => {
  assert.deepEqual(standingAt('2027-02-10T22:59Z')(prescription), prescription);
  assert.equal(daysLeft(prescription, '2027-02-10T22:59Z'), 0);
  assert.equal(standingAt('2027-02-10T23:00Z')(prescription).status, 'expired');
});

test('the phone, working from what the server sent earlier, reaches what the server would say now', () => {
  const statuses = fc.constantFrom(
    'active',
    'partially_dispensed',
    'dispensed',
    'expired',
    'cancelled',
  );
  const instants = fc.date({
    min: new Date('2027-02-09'),
    max: new Date('2027-02-13'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(statuses, instants, instants, (status, ...times) => {
      const [sent, now] = times.sort((one, other) => one - other);
      const onServer = standingAt(now)({ ...prescription, status });
      assert.deepEqual(standingAt(now)(standingAt(sent)({ ...prescription, status })), onServer);

      const isUsable = now < new Date('2027-02-10T23:00Z') && !/expired|cancelled/.test(status);
      for (const [field, code] of Object.entries(CODES))
        assert.equal(onServer[field], isUsable ? code : null);
    }),
    { seed: 1 },
  );
});
