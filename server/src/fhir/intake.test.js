import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { bundleOf, coded, linksTo, observation, report } from '@arnika/test/fhirSamples';
import { attached, pdfOf } from '@arnika/test/sampleRecords';
import { clinicForThisFile, invalidFields, ok } from '@arnika/test/serverTest';
import fc from 'fast-check';

const clinic = await clinicForThisFile();
const post = (source, file) =>
  clinic.post(
    `/clinic/fhir?source=${source}`,
    typeof file === 'string' ? file : JSON.stringify(file),
    { 'Content-Type': 'application/fhir+json' },
  );

async function laboratory() {
  const source = randomUUID();
  const enrol = (id, ...more) =>
    clinic.addPatient({ identifiers: [{ system: source, value: `Patient/${id}` }, ...more] });
  const anna = await enrol('anna');
  const send = async (...resources) =>
    (await ok(post(source, bundleOf(...resources)))).issue.map(
      ({ details }) => details.coding[0].code,
    );
  const shown = async () =>
    Promise.all((await anna.list('/results')).map(({ id }) => ok(anna.get(`/results/${id}`))));
  return {
    anna,
    enrol,
    send,
    shown,
    conclusions: async () => (await shown()).map(({ conclusion }) => conclusion),
  };
}

const PNG_START = Buffer.from('89504e470d0a1a0a', 'hex');

const ultrasound = (id, effectiveDateTime) => [
  report({
    id,
    effectiveDateTime,
    category: [coded('RAD')],
    code: coded('25010-0', 'US Thyroid gland'),
    text: {
      status: 'generated',
      div: '<div><h1>Findings</h1><p>Volume &lt; 7 cm<sup>3</sup>.</p><p>No nodes.</p></div>',
    },
    resultsInterpreter: [{ display: 'Dr Marta Sowa' }],
    result: linksTo('Nodule'),
    media: [{ comment: 'Right lobe', link: { reference: 'Media/scan' } }],
    presentedForm: [{ url: 'Binary/pdf' }, { url: 'https://files.example/other.pdf' }],
  }),
  observation('Nodule', {
    valueQuantity: { value: 6, unit: 'mm' },
    referenceRange: [{ high: { value: 10 } }],
  }),
  {
    resourceType: 'Media',
    id: 'scan',
    content: { contentType: 'image/png', data: PNG_START.toString('base64') },
  },
  { resourceType: 'Binary', id: 'pdf', ...attached(pdfOf()) },
];

test('an ultrasound brings its text, measurements, picture and PDF, and joins its series', async () => {
  const { anna, send, shown } = await laboratory();
  const file = [...ultrasound('first', '2026-06-18'), ...ultrasound('second', '2027-01-05')];
  assert.deepEqual(await send(...file), ['stored', 'warning', 'stored', 'warning']);

  const [second, first] = await shown();
  assert.deepEqual(
    [second.kind, second.doctorName, second.previousId, second.items[0].value],
    ['ultrasound', 'Dr Marta Sowa', first.id, '6'],
  );
  assert.equal(second.reportText, 'Findings\n\nVolume < 7 cm^3.\n\nNo nodes.');
  assert.deepEqual(
    second.attachments.map(({ title }) => title),
    ['Report', 'Right lobe'],
  );

  await send(...file);
  assert.deepEqual([await shown(), (await anna.news()).length], [[second, first], 2]);
});

test('a patient is matched by one identifier, within one source, and never in doubt', async () => {
  const { enrol, send, shown } = await laboratory();
  const card = { system: 'urn:example:cards', value: randomUUID() };
  const bruno = await enrol('bruno', card);
  const byName = { resourceType: 'Patient', id: 'anna', name: [{ text: 'Anna Testowa' }] };

  const verdicts = await send(
    report({ id: 'card', subject: { identifier: card } }),
    report({ id: 'two', subject: { reference: 'Patient/anna', identifier: card } }),
    report({ id: 'contained', subject: { reference: '#anna' }, contained: [byName] }),
    report({ id: 'nobody', subject: undefined }),
    report({ id: 'mixed', result: linksTo('his') }),
    observation('his', { subject: { reference: 'Patient/bruno' } }),
    report({ id: 'card' }),
  );
  assert.deepEqual(verdicts, ['stored', ...Array(5).fill('refused')]);
  assert.match((await ok(post('another-source', report()))).issue[0].diagnostics, /no patient has/);
  assert.deepEqual([await shown(), (await bruno.list('/results')).length], [[], 1]);
});

test('in any order and however often they come, the last message wins', async () => {
  const issued = (hour) => `2027-01-20T${hour}:00:00Z`;
  const identifier = [{ system: 'urn:example:orders', value: '1' }];
  const stories = fc.constantFrom(
    [
      { issued: issued(10) },
      { issued: issued(11), conclusion: 'Second' },
      { issued: issued(12), status: 'corrected', conclusion: 'Last' },
    ],
    [
      { issued: issued(10) },
      { issued: issued(10) },
      { issued: issued(10), status: 'corrected', conclusion: 'Last' },
    ],
    [{}, { status: 'amended', conclusion: 'Second' }, { status: 'entered-in-error' }],
    [
      { id: 'a', identifier },
      { id: 'b', identifier, status: 'corrected', conclusion: 'Second' },
      { id: 'c', identifier, status: 'cancelled' },
    ],
  );
  await fc.assert(
    fc.asyncProperty(
      stories,
      fc.shuffledSubarray([0, 0, 1, 1, 2, 2], { minLength: 6 }),
      async (story, order) => {
        const { send, conclusions } = await laboratory();
        for (const index of order) await send(report(story[index]));
        assert.deepEqual(await conclusions(), story[2].conclusion ? ['Last'] : []);
      },
    ),
    { seed: 1, numRuns: 24 },
  );
});

test('an earlier correction that is sent again does not undo a later one', async () => {
  const { send, conclusions } = await laboratory();
  for (const conclusion of ['First', 'Second', 'First'])
    await send(report({ status: 'corrected', conclusion }));
  assert.deepEqual(await conclusions(), ['Second']);
  assert.deepEqual(
    [
      await send({ resourceType: 'DiagnosticReport', id: 'report', status: 'entered-in-error' }),
      await conclusions(),
    ],
    [['withdrawn'], []],
  );
});

test('what is not FHIR is a 400, and a damaged report never stops its neighbour', async () => {
  for (const body of ['', '[]', '{"id": 1}', '<Bundle/>'])
    assert.deepEqual(await invalidFields(post('lab', body)), ['body']);

  const { send } = await laboratory();
  const damage = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('\0', '\ud800', 'constructor', { toString: 1 }, [null]),
  );
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 3, max: 75 }), damage, async (position, value) => {
      let seen = 0;
      const damaged = JSON.parse(
        JSON.stringify(ultrasound(randomUUID(), '2027-01-05'), (key, sound) =>
          ++seen === position && !sound?.resourceType ? value : sound,
        ),
      );
      assert.equal((await send(...damaged, report())).at(-1), 'stored');
    }),
    { seed: 1, numRuns: 200, unbiased: true },
  );
});

const at = (hour) => `2027-01-20T${hour}:00:00Z`;
const order = { identifier: [{ value: 'one order' }] };
const corrected = (conclusion, fields) => ({ status: 'corrected', conclusion, ...fields });
const WITHDRAWN = { status: 'entered-in-error' };

for (const [story, messages, shown] of [
  [
    'two samples on one order stay apart',
    [
      order,
      corrected('A', order),
      { ...order, id: 'b', effectiveDateTime: at(12), conclusion: 'B' },
    ],
    ['B', 'A'],
  ],
  [
    "a correction's new id can be withdrawn",
    [order, corrected('B', { ...order, id: 'b' }), { id: 'b', ...WITHDRAWN }],
    [],
  ],
  [
    'an undated withdrawal outranks a late correction',
    [{ issued: at(10) }, WITHDRAWN, corrected('B', { issued: at(11) })],
    [],
  ],
  [
    'the original, saved again later, stays corrected',
    [{}, corrected('B', { meta: { lastUpdated: at(11) } }), { meta: { lastUpdated: at(12) } }],
    ['B'],
  ],
  [
    'a correction may restore the original',
    [{ conclusion: 'A' }, corrected('B'), corrected('A')],
    ['A'],
  ],
  [
    'a lower version comes too late',
    [corrected('C', { meta: { versionId: '3' } }), corrected('B', { meta: { versionId: '2' } })],
    ['C'],
  ],
]) {
  test(story, async () => {
    const { send, conclusions } = await laboratory();
    for (const message of messages) await send(report(message));
    assert.deepEqual(await conclusions(), shown);
  });
}

test("a relative's row is refused, though they share a policy number", async () => {
  const { send } = await laboratory();
  const family = ['anna', 'baby'].map((id) => ({
    resourceType: 'Patient',
    id,
    identifier: [{ system: 'urn:example:policies', value: '1' }],
  }));
  assert.deepEqual(
    await send(
      ...family,
      report({ result: linksTo('row') }),
      observation('row', { subject: { reference: 'Patient/baby' } }),
    ),
    ['refused'],
  );
});
