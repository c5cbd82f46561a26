import { refuseFields } from '../http/problem.js';

/** Stores records under their ids. The fixed order keeps two large calls from deadlocking. */
export async function upsertAll(model, records, transaction) {
  if (records.length === 0) return;
  await model.bulkCreate(
    records.toSorted((first, second) => (first.id < second.id ? -1 : 1)),
    { updateOnDuplicate: Object.keys(records[0]), returning: false, transaction },
  );
}

/** Refuses a request that names records which do not exist. A reference is `[field path, id]`. */
export async function requireKnown(model, references, transaction) {
  const given = references.filter(([, id]) => id !== null);
  if (given.length === 0) return;

  const found = await model.findAll({
    attributes: ['id'],
    where: { id: [...new Set(given.map(([, id]) => id))] },
    raw: true,
    transaction,
  });
  const known = new Set(found.map(({ id }) => id));
  refuseFields(
    given
      .filter(([, id]) => !known.has(id))
      .map(([path]) => [path, `No ${model.name} has this id`]),
  );
}

export const referencesIn = (items, field) =>
  items.map((item, index) => [`items.${index}.${field}`, item[field]]);
