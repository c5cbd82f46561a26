import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundleOf, coded, linksTo, observation, report } from '@arnika/test/fhirSamples';
import fc from 'fast-check';
import { reportsIn } from './document.js';
import { kindOf } from './kind.js';
import { read } from './resources.js';
import { toResult } from './toResult.js';

function map(file) {
  const [entry] = reportsIn(typeof file === 'string' ? file : JSON.stringify(file));
  return toResult(entry, read(entry), kindOf(read(entry)), { requireSameSubject() {}, warn() {} });
}
const withRow = (fields) =>
  bundleOf(report({ result: linksTo('row') }), observation('row', fields));
const rowOf = (fields) => map(withRow({ valueQuantity: undefined, ...fields })).items[0];

test('a decimal keeps every digit, and text that looks like one is untouched', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^-?(0|[1-9]\d{0,20})(\.\d{1,20})?$/),
      fc.string(),
      (decimal, noise) => {
        const text = `${noise}{"value": 1.0, "value":2}`;
        const json = JSON.stringify(withRow({ note: [{ text }] })).replace(
          '6.3',
          () => ` ${decimal}`,
        );
        const [{ value, note }] = map(json).items;
        assert.deepEqual([value, note], [decimal, text]);
      },
    ),
    { seed: 1 },
  );
});

test('each kind of value reads as text', () => {
  for (const [fields, value] of [
    [{ valueQuantity: { value: 2, comparator: '<=' } }, '<=2'],
    [{ valueQuantity: { value: 0 } }, '0'],
    [{ valueInteger: 0 }, '0'],
    [{ valueBoolean: false }, 'No'],
    [{ valueCodeableConcept: coded('260385009', 'Negative') }, 'Negative'],
    [{ valueRatio: { numerator: { value: 1 }, denominator: { value: 160 } } }, '1:160'],
    [{ valueRange: { low: { value: 3 }, high: { value: 5 } } }, '3 – 5'],
    [{ dataAbsentReason: { text: 'Sample clotted' } }, 'No value: Sample clotted'],
    [{ interpretation: [{ coding: [{ code: 'R' }] }] }, 'Resistant'],
  ])
    assert.equal(rowOf(fields).value, value);

  const { flag, note } = rowOf({ valueInteger: 7, interpretation: [{ coding: [{ code: 'HH' }] }] });
  assert.deepEqual([flag, note], ['high', 'Critically high']);
});

test('a range gives numbers only where it surely applies to the value', () => {
  const rangeOf = (...referenceRange) =>
    map(withRow({ referenceRange })).items.map(({ refHigh, refText }) => [refHigh, refText])[0];
  assert.deepEqual(rangeOf({ high: { value: 5 } }), [5, undefined]);
  assert.deepEqual(rangeOf({ text: 'Negative' }), [undefined, 'Negative']);
  assert.deepEqual(rangeOf({ high: { value: 190, unit: 'mg/dL' } }), [
    undefined,
    'up to 190 mg/dL',
  ]);
  const bySex = ['Men', 'Women'].map((text, index) => ({
    high: { value: 5 + index },
    appliesTo: [{ text }],
  }));
  assert.deepEqual(rangeOf(...bySex), [undefined, 'Men: up to 5; Women: up to 6']);
});

test('contained, relative, absolute and urn references resolve, through panels and components', () => {
  const references = [
    '#inside',
    'Observation/panel/_history/2',
    'https://lab.example/Observation/far',
    'urn:uuid:1',
  ];
  const { items } = map(
    bundleOf(
      bundleOf(
        report({
          fullUrl: 'https://own.example/DiagnosticReport/report',
          contained: [observation('inside')],
          result: references.map((reference) => ({ reference })),
        }),
      ),
      observation('panel', {
        fullUrl: 'https://own.example/Observation/panel',
        status: 'preliminary',
        valueQuantity: undefined,
        hasMember: linksTo('member'),
      }),
      observation('member', {
        fullUrl: 'https://lab.example/Observation/member',
        code: { text: "another server's" },
      }),
      observation('member', { fullUrl: 'https://own.example/Observation/member' }),
      observation('far', { fullUrl: 'https://lab.example/Observation/far' }),
      observation('Nodule', {
        fullUrl: 'urn:uuid:1',
        valueQuantity: undefined,
        component: [{ code: { text: 'width' }, valueInteger: 6 }],
      }),
    ),
  );
  assert.deepEqual(
    items.map(({ analyte }) => analyte),
    ['inside', 'member', 'far', 'Nodule: width'],
  );
});

test('a report is never shown in part, and loops and deep nesting are refused', () => {
  assert.throws(
    () => map(report({ result: linksTo('lost') })),
    /Observation\/lost is not in the file/,
  );
  assert.throws(() => map(withRow({ status: 'preliminary' })), /preliminary, not final/);
  assert.throws(() => rowOf({ status: 'registered' }), /registered, not final/);
  assert.throws(() => map(withRow({ hasMember: linksTo('row') })), /member of itself/);
  assert.throws(
    () =>
      map(
        bundleOf(
          report({ result: linksTo('row') }),
          observation('row'),
          observation('row', { valueInteger: 1 }),
        ),
      ),
    /either of two/,
  );

  const chain = Array.from({ length: 20 }, (_, depth) =>
    observation(`p${depth}`, { hasMember: linksTo(`p${depth + 1}`) }),
  );
  assert.throws(
    () => map(bundleOf(report({ result: linksTo('p0') }), ...chain)),
    /more than 8 deep/,
  );
  assert.throws(() => map(chain.reduce((inner) => bundleOf(inner), report())), { code: 'invalid' });
  assert.throws(() => map(report({ text: { div: '<div>'.repeat(5000) } })), /nested too deeply/);
});

test('the category or the code tells the kind', () => {
  const kindFor = (category, text) =>
    kindOf(
      read({
        resource: report({
          category: category && [coded(category)],
          code: { text },
          result: linksTo('row'),
        }),
      }),
    );
  for (const [category, title, kind] of [
    ['RAD', 'US Thyroid gland', 'ultrasound'],
    ['OUS', 'Second trimester scan', 'ultrasound'],
    [undefined, 'USG jamy brzusznej', 'ultrasound'],
    ['RAD', 'CT of the head', null],
    [undefined, 'MRI of the knee', null],
    ['LAB', 'Progress note', null],
    ['CP', 'Ultrasound-guided biopsy', 'lab'],
    [undefined, 'Ultrasensitive TSH', 'lab'],
  ])
    assert.equal(kindFor(category, title), kind, title);
});
