import pRetry from 'p-retry';
import { Sequelize } from 'sequelize';
import { isLostRace, isOutage } from './faults.js';
import { migrate } from './migrate.js';
import { defineModels } from './models.js';

const RETRY_LOST_RACES = {
  retries: 4,
  minTimeout: 20,
  randomize: true,
  shouldRetry: ({ error }) => isLostRace(error),
};

const QUERY_LIMITS = {
  statement_timeout: 30_000,
  idle_in_transaction_session_timeout: 30_000,
  // Our own limit, for a database that has gone silent.
  query_timeout: 35_000,
  // Compiling a query takes longer than any of ours runs.
  options: '-c jit=off',
};

const connect = (url, dialectOptions) =>
  new Sequelize(url, {
    logging: false,
    pool: { max: 10, acquire: 12_000, idle: 60_000 },
    define: { underscored: true, timestamps: false },
    dialectOptions: { connectionTimeoutMillis: 5000, ...dialectOptions },
  });

/** Connects to an existing PostgreSQL database and brings its tables up to date. */
export async function openDatabase(url) {
  const unhurried = connect(url);
  await migrate(unhurried).finally(() => unhurried.close());
  const sequelize = connect(url, QUERY_LIMITS);

  /** Runs a `statement` and returns its rows. */
  async function run(prepared, values, transaction) {
    const { connectionManager } = sequelize;
    const connection = transaction?.connection ?? (await connectionManager.getConnection());
    let isSound = true;
    try {
      return (await connection.query(prepared(values))).rows;
    } catch (error) {
      isSound = !isOutage(error);
      throw error;
    } finally {
      if (!transaction)
        await connectionManager[isSound ? 'releaseConnection' : 'destroyConnection'](connection);
    }
  }

  return {
    ...defineModels(sequelize),
    sequelize,
    run,
    /** `work` is run again if it loses a race, so it may touch nothing but the database. */
    transact: (work) => pRetry(() => sequelize.transaction(work), RETRY_LOST_RACES),
    close: () => sequelize.close(),
  };
}
