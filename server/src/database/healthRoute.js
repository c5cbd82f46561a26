import { z } from 'zod';
import { Problem } from '../http/problem.js';

export const healthRoute = {
  method: 'get',
  path: '/health',
  access: 'anyone',
  summary: 'Answer 200 while the database does',
  isImpersonal: true,
  answer: z.object({ status: z.literal('ok') }),
  async handle(input, { database }) {
    await database.sequelize.authenticate().catch((cause) => {
      throw new Problem('unavailable', { cause });
    });
    return { status: 'ok' };
  },
};
