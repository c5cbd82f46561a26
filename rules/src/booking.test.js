import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isChangeable } from './booking.js';

test('a visit can be changed until exactly 24 elapsed hours before it', () => {
  const afterSpringChange = '2027-03-28T07:00Z';
  assert.equal(isChangeable(afterSpringChange, new Date('2027-03-27T07:00:00Z')), true);
  assert.equal(isChangeable(afterSpringChange, new Date('2027-03-27T07:00:01Z')), false);
});
