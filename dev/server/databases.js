import { userInfo } from 'node:os';
import pg from 'pg';

// pg has no user to fall back on where $USER is unset.
const LOCAL_DEFAULT = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/arnika_dev`;

export const devDatabaseUrl = process.env.DATABASE_URL || LOCAL_DEFAULT;

export const withDatabaseName = (url, name) => Object.assign(new URL(url), { pathname: name }).href;

const quotedNameIn = (url) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function runOnce(connectionString, sql) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

const administer = (url, sql) => runOnce(withDatabaseName(url, 'postgres'), sql);

export const createDatabase = (url) => administer(url, `CREATE DATABASE ${quotedNameIn(url)}`);

export const dropDatabase = (url) =>
  administer(url, `DROP DATABASE IF EXISTS ${quotedNameIn(url)} WITH (FORCE)`);

const NO_SUCH_DATABASE = '3D000';

export const createDatabaseIfMissing = (url) =>
  runOnce(url, 'SELECT').catch((error) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(url);
  });
