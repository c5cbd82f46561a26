import { v5 as uuidFromName } from 'uuid';

const NAMESPACE = 'a7a1ca00-de30-4000-8000-000000000000';

/** The same record has the same id at every start, so publishing it again changes nothing. */
export const idOf = (...names) => uuidFromName(names.join(' '), NAMESPACE);

/** A number from 0 to 1 that depends on the id alone. */
export const chanceOf = (id) => parseInt(id.slice(0, 8), 16) / 2 ** 32;
