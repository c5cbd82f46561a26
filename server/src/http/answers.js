import { z } from 'zod';

// The building blocks of answer schemas, which document the API. Tests hold every answer to them.

export const anId = z.guid();
export const anInstant = z.iso.datetime();
export const aDate = z.iso.date();
export const maybeText = z.string().nullable();

export const named = (name, shape) => z.object(shape).meta({ id: name });

export const listOf = (item) => z.object({ items: z.array(item), nextCursor: maybeText });

/** A function that copies a shape's fields from a record, so that no other column can leak. */
export function pickerOf(schema) {
  if (schema instanceof z.ZodNullable) {
    const pick = pickerOf(schema.unwrap());
    return (value) => (value == null ? null : pick(value));
  }
  if (schema instanceof z.ZodArray) {
    const pick = pickerOf(schema.element);
    return (values) => values.map(pick);
  }
  if (!(schema instanceof z.ZodObject)) return (value) => value;

  const fields = Object.entries(schema.shape).map(([name, field]) => [name, pickerOf(field)]);
  return (record) => {
    const picked = {};
    for (const [name, pick] of fields) picked[name] = pick(record[name]);
    return picked;
  };
}
