import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Umzug } from 'umzug';

const folder = fileURLToPath(new URL('migrations', import.meta.url));

/**
 * Applies the pending migrations in one transaction with their record, so that a crash leaves
 * none half done. The lock makes servers that start together take turns.
 */
export const migrate = (sequelize) =>
  sequelize.transaction(async (transaction) => {
    const query = async (sql, bind) => (await sequelize.query(sql, { bind, transaction }))[0];

    await query(`
      SELECT pg_advisory_xact_lock(hashtext('migrations'));
      CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`);

    await new Umzug({
      migrations: {
        glob: ['*.sql', { cwd: folder }],
        resolve: ({ name, path }) => ({
          name,
          up: async () => query(await readFile(path, 'utf8')),
        }),
      },
      storage: {
        executed: async () => (await query('SELECT name FROM migrations')).map((row) => row.name),
        logMigration: ({ name }) => query('INSERT INTO migrations VALUES ($1)', [name]),
        unlogMigration: ({ name }) => query('DELETE FROM migrations WHERE name = $1', [name]),
      },
      logger: undefined,
    }).up();
  });
