import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { workOutFlag } from './flags.js';

for (const [value, refLow, refHigh, flag] of [
  ['<0,5', null, 5, 'normal'],
  ['<0,5', 0, 5, 'normal'],
  ['>1000', null, 400, 'high'],
  ['<10', 3, 8, 'none'],
  ['<3', 3, 8, 'low'],
  ['<=3', 3, 8, 'none'],
  ['>90', 60, null, 'normal'],
  ['ujemny', 3, 8, 'none'],
  ['4,5', 0.27, 4.2, 'high'],
  ['0,75', 0.27, 4.2, 'normal'],
  ['4,2', 0.27, 4.2, 'normal'],
  ['≤ 3', null, 5, 'normal'],
  ['−4', -2, null, 'low'],
  ['1,015', 1.003, 1.035, 'none'],
  ['1.015', 1.003, 1.035, 'normal'],
  ['250.000', 150000, 400000, 'none'],
  ['250 000', 150000, 400000, 'normal'],
  ['1:160', null, 80, 'none'],
  ['3-5', null, 2, 'none'],
  ['43', 50, 35, 'none'],
  ['43', null, null, 'none'],
]) {
  test(`${value} against ${refLow} to ${refHigh} is ${flag}`, () => {
    assert.equal(workOutFlag({ value, refLow, refHigh }), flag);
  });
}

test('a flag is never wrong, in any spelling and behind any comparator', () => {
  const scales = fc.constantFrom(1000, 10, 1, 0.01);
  const amounts = fc.integer({ min: 0, max: 3000 });
  const locales = fc.constantFrom('en', 'pl', 'fr');
  const comparators = fc.constantFrom(
    ['', 0],
    ['<', 7],
    ['≤ ', 0],
    ['<=', 300],
    ['> ', -7],
    ['≥', -300],
  );

  fc.assert(
    fc.property(
      scales,
      amounts,
      amounts,
      amounts,
      locales,
      comparators,
      (scale, amount, low, width, locale, [comparator, slack]) => {
        const value = comparator + ((amount + slack) / scale).toLocaleString(locale);
        const flag = workOutFlag({ value, refLow: low / scale, refHigh: (low + width) / scale });

        const truth = (amount < low && 'low') || (amount > low + width && 'high') || 'normal';
        const mayBeUnsure = comparator || /^\d{1,3}[.,]\d{3}$/.test(value);
        assert.ok(flag === truth || (mayBeUnsure && flag === 'none'), `${value} was ${flag}`);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
