import { v5 as uuidFromName } from 'uuid';

const NAMESPACE = '6f0b6d0e-5a0c-4c55-9d5b-a7a1ca000001';

/** An id that is the same whenever it is derived from the same parts. Stored data depends on that. */
export const derivedId = (...parts) => uuidFromName(JSON.stringify(parts), NAMESPACE);
