import { Op } from 'sequelize';
import { z } from 'zod';
import { id, instant, optional, tidied } from './fields.js';

const position = z.tuple([instant, id]);

const decodeCursor = (cursor) =>
  position.safeParse(Buffer.from(cursor, 'base64url').toString().split(' ')).data ?? null;

const encodeCursor = (time, rowId) =>
  Buffer.from(`${time.toISOString()} ${rowId}`).toString('base64url');

export const NOT_A_CURSOR = 'Must be the nextCursor of an earlier answer';

export const limit = z.coerce.number().int().min(1).max(200).default(50);

export const pageQuery = z.object({
  cursor: optional(tidied(z.string(), decodeCursor, NOT_A_CURSOR)),
  limit,
});

export const wholeList = (items) => ({ items, nextCursor: null });

/** `rows` were read with one more than the limit, which tells whether another page follows. */
export function pageOf(rows, size, { by, present }) {
  const last = rows[size - 1];
  return {
    items: rows.slice(0, size).map(present),
    nextCursor: rows.length > size ? encodeCursor(last[by], last.id) : null,
  };
}

/** One page in the order of a time column. Rows added between pages shift nothing. */
export async function findPage(model, page, { by, direction, where, present, ...options }) {
  const beyond = direction === 'ASC' ? Op.gt : Op.lt;
  const pastCursor = ([time, rowId]) => ({
    [Op.or]: [{ [by]: { [beyond]: time } }, { [by]: time, id: { [beyond]: rowId } }],
  });

  const rows = await model.findAll({
    ...options,
    where: page.cursor ? { [Op.and]: [where, pastCursor(page.cursor)] } : where,
    order: [
      [by, direction],
      ['id', direction],
    ],
    limit: page.limit + 1,
  });
  return pageOf(rows, page.limit, { by, present });
}
