import { createHash } from 'node:crypto';

/**
 * Hand-written SQL with `$named` parameters, for `database.run`. It is prepared once on each
 * connection, which `sequelize.query` cannot do: planning the slot search costs more than running it.
 */
export function statement(sql) {
  const parameters = [];
  const text = sql.replace(/\$([a-z]\w*)/gi, (_, parameter) => {
    if (!parameters.includes(parameter)) parameters.push(parameter);
    return `$${parameters.indexOf(parameter) + 1}`;
  });
  const name = createHash('sha256').update(text).digest('base64url');

  return (values) => ({ name, text, values: parameters.map((parameter) => values[parameter]) });
}
