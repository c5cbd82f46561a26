import { once } from 'node:events';
import { createPortal } from './src/adapters/portal.js';
import { loadProcessor } from './src/adapters/processor.js';
import { createSmtpMailer } from './src/adapters/smtpMailer.js';
import { createServer } from './src/createServer.js';
import { openDatabase } from './src/database/openDatabase.js';
import { createLogger } from './src/logger.js';
import { readSettings } from './src/settings.js';

function stopWith(message) {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

const { settings, complaints } = readSettings(process.env);
if (complaints) stopWith(complaints.join('\n'));

const processor =
  settings.paymentModule &&
  (await loadProcessor(settings.paymentModule).catch((error) =>
    stopWith(`PAYMENT_MODULE: ${error.message}`),
  ));
const logger = createLogger();
const database = await openDatabase(settings.databaseUrl).catch((error) =>
  stopWith(`DATABASE_URL: the database could not be opened (${error.message || error.name})`),
);
const { app, sweep } = createServer({
  database,
  logger,
  settings,
  processor,
  portal: createPortal(settings.portal),
  mailer: createSmtpMailer(settings.mail),
  clock: { now: () => new Date() },
});

const listener = app.listen(settings.port, settings.host);
await once(listener, 'listening').catch((error) => stopWith(`PORT, HOST: ${error.message}`));
sweep.start();
logger.info({ port: listener.address().port }, 'Listening');

async function shutDown() {
  // A connection that is kept alive and busy would otherwise never end.
  listener.prependListener('request', (request, response) =>
    response.setHeader('Connection', 'close'),
  );
  await Promise.all([once(listener.close(), 'close'), sweep.stop()]);
  await database.close();
}
process.once('SIGTERM', shutDown).once('SIGINT', shutDown);
