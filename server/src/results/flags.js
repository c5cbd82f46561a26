const VALUE = /^(<=|>=|[<>≤≥])?\s{0,3}([-+−]?)\s{0,3}([\d.,][\d.,\s]{0,40})$/;

// Each way of writing a number: its whole part, then its fraction.
const PLAIN = /^(\d*)(?:[.,](\d+))?$/;
const GROUPED_BY_SPACES = /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d+))?$/;
const GROUPED_BY_COMMAS = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/;
const GROUPED_BY_DOTS = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/;

/** Every number that the digits could mean: "1,015" is about one, or about a thousand. */
function readingsOf(digits, { refLow, refHigh }) {
  // "250.000" can be a count of platelets, but beside a small range "1.015" is only a decimal.
  const mayBeThousands = Math.max(refLow, refHigh) >= 100;
  return [PLAIN, GROUPED_BY_SPACES, GROUPED_BY_COMMAS, ...(mayBeThousands ? [GROUPED_BY_DOTS] : [])]
    .map((form) => digits.match(form))
    .filter(Boolean)
    .map(([, whole, fraction = 0]) => Number(`${whole.replace(/\D/g, '')}.${fraction}`));
}

function flagOfReading(comparator, number, { refLow, refHigh }) {
  const [low, high] = [refLow ?? -Infinity, refHigh ?? Infinity];
  const isStrict = comparator === '<' || comparator === '>';

  if (/[<≤]/.test(comparator)) {
    if (number < low || (isStrict && number === low)) return 'low';
    // A range from 0 is that of something which cannot be negative.
    return !refLow && number <= high ? 'normal' : 'none';
  }
  if (/[>≥]/.test(comparator)) {
    if (number > high || (isStrict && number === high)) return 'high';
    return refHigh === null && number >= low ? 'normal' : 'none';
  }
  if (number < low) return 'low';
  return number > high ? 'high' : 'normal';
}

/** The flag of an item that came without one. It is `none` unless every reading of the value agrees. */
export function workOutFlag({ value, refLow = null, refHigh = null }) {
  const [, comparator, sign, digits] = value.match(VALUE) ?? [];
  const hasRange = (refLow ?? refHigh) !== null && (refLow ?? -Infinity) <= (refHigh ?? Infinity);
  if (!digits || !hasRange) return 'none';

  const range = { refLow, refHigh };
  const flags = readingsOf(digits, range).map((size) =>
    flagOfReading(comparator, /[-−]/.test(sign) ? -size : size, range),
  );
  return new Set(flags).size === 1 ? flags[0] : 'none';
}
