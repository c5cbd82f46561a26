/** Why one report is not stored. The others in its file are not affected. */
export class Refusal extends Error {}

export function refuse(reason) {
  throw new Refusal(reason);
}

export function parseOrRefuse(schema, value, subject) {
  const { data, error } = schema.safeParse(value);
  if (error) refuse(`${[subject, ...error.issues[0].path].join('.')}: ${error.issues[0].message}`);
  return data;
}
