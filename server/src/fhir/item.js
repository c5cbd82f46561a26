import { workOutFlag } from '../results/flags.js';
import { codesOf, wordsOf } from './resources.js';

// HL7's interpretation codes, as a flag and what the flag cannot say.
const INTERPRETATIONS = new Map(
  Object.entries({
    N: ['normal'],
    H: ['high'],
    HU: ['high', 'Significantly high'],
    HH: ['high', 'Critically high'],
    L: ['low'],
    LU: ['low', 'Significantly low'],
    LL: ['low', 'Critically low'],
    '>': [null, 'Above what can be measured'],
    '<': [null, 'Below what can be measured'],
    A: [null, 'Abnormal'],
    AA: [null, 'Critically abnormal'],
    R: [null, 'Resistant'],
    I: [null, 'Intermediate'],
    S: [null, 'Susceptible'],
    POS: [null, 'Positive'],
    NEG: [null, 'Negative'],
    DET: [null, 'Detected'],
    ND: [null, 'Not detected'],
    RR: [null, 'Reactive'],
    NR: [null, 'Non-reactive'],
    IND: [null, 'Indeterminate'],
    E: [null, 'Equivocal'],
  }),
);

function meaningOf(interpretation) {
  const standard = interpretation.coding.find(
    ({ system = '0078', code }) => /interpretation|0078/i.test(system) && INTERPRETATIONS.has(code),
  );
  const [flag, note] = standard
    ? INTERPRETATIONS.get(standard.code)
    : [null, wordsOf(interpretation)];
  return { flag, note };
}

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

const unitOf = (quantity) =>
  quantity?.unit ?? (quantity?.code === '1' ? undefined : quantity?.code);
const amountOf = (quantity) => quantity?.value && `${quantity.comparator ?? ''}${quantity.value}`;
const withUnit = (quantity) =>
  amountOf(quantity) && joined(' ', amountOf(quantity), unitOf(quantity));

function spanOf({ low, high } = {}, show = withUnit) {
  const [from, to] = [low, high].map((bound) => show(bound));
  if (from && to) return `${from} – ${to}`;
  if ((low ?? high)?.comparator) return from ?? to;
  return (from && `from ${from}`) || (to && `up to ${to}`);
}

export const valueOf = (finding) =>
  amountOf(finding.valueQuantity) ||
  wordsOf(finding.valueCodeableConcept) ||
  finding.valueString?.trim() ||
  { true: 'Yes', false: 'No' }[finding.valueBoolean] ||
  finding.valueInteger?.toString() ||
  spanOf(finding.valueRange) ||
  joined(':', withUnit(finding.valueRatio?.numerator), withUnit(finding.valueRatio?.denominator)) ||
  finding.valueTime ||
  finding.valueDateTime ||
  joined(' – ', finding.valuePeriod?.start, finding.valuePeriod?.end);

function describe(range, show) {
  const span = spanOf(range, show);
  const numbersInText = (range.text?.match(/\d+(\.\d+)?/g) ?? []).map(Number);
  const repeatsSpan = [range.low, range.high].every(
    (bound) => !bound?.value || numbersInText.includes(Math.abs(bound.value)),
  );
  return repeatsSpan ? range.text : joined(', ', span, range.text);
}

const isUsualRange = ({ type }) =>
  !type ||
  codesOf([type]).some((code) => /^(normal|recommended|treatment|therapeutic)$/.test(code));

/** Numbers only for one plain range in the value's own unit. Anything else is words, and flags nothing. */
function rangeOf({ referenceRange: ranges, valueQuantity }) {
  const [only] = ranges;
  const bounds = [only?.low, only?.high].filter((bound) => bound?.value);
  const isInSameUnit = (bound) =>
    !unitOf(bound) ||
    unitOf(bound) === unitOf(valueQuantity) ||
    (bound.code && bound.code === valueQuantity?.code);

  if (
    ranges.length !== 1 ||
    !isUsualRange(only) ||
    !bounds.every((bound) => isInSameUnit(bound) && !bound.comparator)
  ) {
    const labelOf = ({ type, appliesTo, age }) =>
      joined(', ', ...[type, ...appliesTo].map(wordsOf), age && `age ${spanOf(age)}`);
    return {
      refText: ranges.map((range) => joined(': ', labelOf(range), describe(range))).join('; '),
    };
  }
  const losesDigits = bounds.some(({ value }) => String(Number(value)) !== value);
  return {
    refLow: only.low?.value && Number(only.low.value),
    refHigh: only.high?.value && Number(only.high.value),
    refText: only.text || losesDigits ? describe(only, amountOf) : undefined,
  };
}

/** An Observation, or one of its components, as an item of a result. */
export function itemOf(finding, analyte) {
  const meanings = finding.interpretation.map(meaningOf);
  const verdict = joined('. ', ...meanings.map(({ note }) => note));
  const flag = meanings.find((meaning) => meaning.flag)?.flag;
  const measured = valueOf(finding);
  const absence = finding.dataAbsentReason && `No value: ${wordsOf(finding.dataAbsentReason)}`;
  const value = measured || absence || verdict || 'No value';
  const range = rangeOf(finding);
  // "Abnormal" must not be answered by a "normal" of our own working out.
  const wouldContradict = verdict && workOutFlag({ value, ...range }) === 'normal';

  return {
    analyte,
    value,
    unit: measured ? unitOf(finding.valueQuantity) : undefined,
    ...range,
    flag: flag ?? (wouldContradict ? 'none' : undefined),
    note: joined('\n', value !== verdict && verdict, ...finding.note.map(({ text }) => text)),
  };
}
