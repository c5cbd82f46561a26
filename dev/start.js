import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { openDatabase } from '@arnika/server/database';
import { createLogger } from '@arnika/server/logger';
import getPort, { portNumbers } from 'get-port';
import { publishDemoClinic } from './demo/publish.js';
import { DEV_CLINIC_API_KEY, LOCKED_LOGIN, TEST_LOGIN } from './logins.js';
import { createClock } from './server/clock.js';
import { createDatabaseIfMissing, devDatabaseUrl } from './server/databases.js';
import { startExpo } from './server/expo.js';
import { listen } from './server/listen.js';
import { createPortalStandIn } from './server/portalStandIn.js';
import { createProcessorStandIn } from './server/processorStandIn.js';

const { lan: isOnLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

function stopWith(message) {
  console.error(message);
  process.exit(1);
}

function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return found?.address ?? stopWith('Connect this computer to the same network as the phone.');
}

const database = await createDatabaseIfMissing(devDatabaseUrl)
  .then(() => openDatabase(devDatabaseUrl))
  .catch((error) =>
    stopWith(
      `PostgreSQL cannot be used (${error.message || error.code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/arnika_dev with a user who may create databases.`,
    ),
  );

const clock = createClock();
const server = await listen(
  {
    port: await getPort({ port: portNumbers(3000, 3099) }),
    host: isOnLan ? '0.0.0.0' : '127.0.0.1',
    publicHost: isOnLan ? lanAddress() : '127.0.0.1',
  },
  {
    database,
    clock,
    logger: createLogger({ level: 'warn' }),
    portal: createPortalStandIn([TEST_LOGIN, LOCKED_LOGIN]),
    processor: createProcessorStandIn({ delay: 1000 }),
    mailer: {
      send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`),
    },
    settings: {
      clinicApiKey: DEV_CLINIC_API_KEY,
      clinicTimezone: 'Europe/Warsaw',
      rateLimitPerMinute: 600,
    },
  },
);

console.log('Publishing the demo clinic…');
await publishDemoClinic(`http://127.0.0.1:${new URL(server.url).port}`, clock);
server.sweep.start();

const expo = await startExpo({
  port: await getPort({ port: portNumbers(8081, 8180) }),
  apiUrl: server.url,
  isOnLan,
});
console.log(`
App: ${expo.url}
Test login: ${TEST_LOGIN.login} / ${TEST_LOGIN.password}
Locked login: ${LOCKED_LOGIN.login} / ${LOCKED_LOGIN.password}
API: ${server.url} (clinic key: ${DEV_CLINIC_API_KEY})
`);

await expo.ended;
await server.stop();
await database.close();
