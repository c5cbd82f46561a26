import { randomUUID } from 'node:crypto';
import { createClock } from '@arnika/dev/clock';
import { listen } from '@arnika/dev/listen';
import { createPortalStandIn } from '@arnika/dev/portalStandIn';
import { createProcessorStandIn } from '@arnika/dev/processorStandIn';
import { openDatabase } from '@arnika/server/database';
import { createLogger } from '@arnika/server/logger';
import { createBackOffice } from './backOffice.js';
import { createScratchDatabase } from './scratchDatabase.js';

/** The real server on a database of its own, with a clock, portal and mailbox that a test controls. */
export async function startClinic({ takesPayment = true, ...settings } = {}) {
  const scratch = await createScratchDatabase();
  const clinicApiKey = randomUUID();
  const [accounts, mailbox, log] = [[], [], []];
  const parts = {
    database: await openDatabase(scratch.url),
    clock: createClock(),
    portal: createPortalStandIn(accounts),
    processor: takesPayment ? createProcessorStandIn() : undefined,
    mailer: { send: async (mail) => mailbox.push(mail) },
    logger: createLogger({ destination: { write: (line) => log.push(line) } }),
    settings: {
      clinicApiKey,
      clinicTimezone: 'Europe/Warsaw',
      rateLimitPerMinute: 1e6,
      ...settings,
    },
  };
  const { url, sweep, stop } = await listen({}, parts);

  return {
    ...parts,
    ...createBackOffice({ url, clinicApiKey, accounts }),
    url,
    sweep,
    log,
    accounts,
    /** Does the work that is due, and the work that it causes. */
    settle: () => sweep.runDue().then(sweep.runDue).then(sweep.runDue),
    mailTo: (address) => mailbox.filter(({ to }) => to === address),
    async stop() {
      await stop();
      await parts.database.close();
      await scratch.drop();
    },
  };
}
