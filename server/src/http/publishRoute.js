import { z } from 'zod';
import { batchOf } from './fields.js';

/** A route on which the clinic publishes a batch. `store` runs in one transaction. */
export const publishRoute = ({ item, distinctFields, store, ...route }) => ({
  ...route,
  method: 'put',
  access: 'clinic',
  body: batchOf(item, distinctFields),
  answer: z.object({ count: z.int() }),
  async handle({ body: { items } }, { database, clock }) {
    await database.transact((transaction) =>
      store({ database, transaction, now: clock.now() }, items),
    );
    return { count: items.length };
  },
});
