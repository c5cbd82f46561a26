import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  devDatabaseUrl,
  dropDatabase,
  withDatabaseName,
} from '@arnika/dev/databases';

/** An empty database of its own, beside the development one. */
export async function createScratchDatabase() {
  const url = withDatabaseName(devDatabaseUrl, `arnika_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
