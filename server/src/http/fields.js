import { zoneName } from '@arnika/rules/time';
import { z } from 'zod';

// The building blocks of request schemas. Each accepts a value as other systems really write it.

const MAX_BATCH_ITEMS = 10_000;

/** Marks a failed check as one that answers 413. */
export const TOO_LARGE = { tooLarge: true };

/** Turns a value into its tidy form; where `tidy` returns null, the value is refused. */
export const tidied = (schema, tidy, message) =>
  schema.transform((value, context) => {
    const tidyValue = tidy(value);
    if (tidyValue === null) context.addIssue({ code: 'custom', message });
    return tidyValue ?? z.NEVER;
  });

export const id = z.guid('Must be a UUID').toLowerCase();

// PostgreSQL cannot store NUL or half a surrogate pair. U+FFFD is what a wrong encoding leaves.
export const exactText = z
  .string()
  .refine((value) => !/[\0\uFFFD\p{Cs}]/u.test(value), 'Must be UTF-8 text with no NUL character');

export const text = (maxLength = 200) =>
  exactText.trim().normalize().min(1, 'Must not be empty').max(maxLength);

const isBlank = (value) => typeof value === 'string' && value.trim() === '';

/** Left out, null and blank all mean "no value". */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);

const inThisEra = (value) => /^(19|20)/.test(value);
const ERA = 'Must lie in the years 1900 to 2099';

export const date = z.iso.date('Must be a date such as 2027-02-10').refine(inThisEra, ERA);

const ISO_VARIANTS = /^(.{10})[T ](\d\d:\d\d)(:[\d.]+)?(?:(Z)|([+-]\d\d):?(\d\d)?)$/;
const toRfc3339 = (value) =>
  value.replace(
    ISO_VARIANTS,
    (_, day, time, seconds = ':00', utc, offsetHours, offsetMinutes = '00') =>
      `${day}T${time}${seconds}${utc ?? `${offsetHours}:${offsetMinutes}`}`,
  );

export const instant = z
  .string()
  .overwrite(toRfc3339)
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: 'Must be a date and time with its offset, such as 2027-02-10T09:00:00+01:00',
    }),
  )
  .refine(inThisEra, ERA)
  .transform((value) => new Date(value));

export const timezone = tidied(text(), zoneName, 'Must be an IANA zone such as Europe/Warsaw');

/** One of an enum's values, in any letter case. */
export const oneOf = (choices) =>
  z.string().trim().toLowerCase().meta({ enum: choices.options }).pipe(choices);

// "1.500" stays refused, since in quotes it could be fifteen hundred.
const PLAIN_NUMBER = /^(?!-?[1-9]\d{0,2}\.\d{3}$)-?\d+(\.\d+)?$/;

/** A number, also where an export has put it in quotes. */
export const numeric = (schema, form = PLAIN_NUMBER) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && form.test(value) ? Number(value) : value),
      schema,
    )
    .nonoptional();

// "250.00" is a price in major units, and must not pass for 250 minor ones.
export const amountMinor = numeric(
  z.int32('Must be a whole number of minor units').nonnegative(),
  /^\d+$/,
);

export const idInPath = z.object({ id });

/** A check that no two items share a value of `field`. */
const distinctBy = (field) => (items, context) => {
  const firstSeenAt = new Map();
  items.forEach((item, index) => {
    const first = firstSeenAt.get(item[field]);
    if (first === undefined) firstSeenAt.set(item[field], index);
    else
      context.addIssue({ code: 'custom', path: [index, field], message: `Repeats item ${first}` });
  });
};

export const MOST_FIELDS_NAMED = 50;

export const SAY_WHAT_IS_MISSING = {
  error: (issue) => (issue.input === undefined ? 'Is required' : undefined),
};

/** An array that is refused quickly: at once if it is too long, and after its first few bad items. */
export function boundedList(item, maxLength) {
  function parseEach(values, context) {
    if (values.length > maxLength) {
      context.addIssue({
        code: 'custom',
        message: `Must have at most ${maxLength} items`,
        params: TOO_LARGE,
      });
      return z.NEVER;
    }
    const parsed = [];
    for (const [index, value] of values.entries()) {
      const { data, error } = item.safeParse(value, SAY_WHAT_IS_MISSING);
      for (const issue of error?.issues ?? [])
        context.addIssue({ ...issue, path: [index, ...issue.path] });
      if (context.issues.length >= MOST_FIELDS_NAMED) break;
      parsed.push(data);
    }
    return parsed;
  }

  const { $schema, ...items } = z.toJSONSchema(item, { io: 'input', unrepresentable: 'any' });
  return z.array(z.unknown()).meta({ items, maxItems: maxLength }).transform(parseEach);
}

export const batchOf = (item, distinctFields = ['id']) =>
  z.object({
    items: distinctFields.reduce(
      (list, field) => list.superRefine(distinctBy(field)),
      boundedList(item, MAX_BATCH_ITEMS),
    ),
  });
