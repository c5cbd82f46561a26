import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createPortalStandIn } from '@arnika/dev/portalStandIn';
import express from 'express';
import { SMTPServer } from 'smtp-server';
import { createScratchDatabase } from './scratchDatabase.js';

const ROOT = new URL('../..', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', ROOT)));
const AS_NPM_START = scripts.start.split('node ')[1].split(' ');

export async function listenOnLoopback(app) {
  const listener = app
    .use((error, request, response, _next) => response.sendStatus(500))
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return listener;
}

function servePortal(portal, key) {
  const app = express().use(express.json(), (request, response, next) =>
    request.get('Authorization') === `Bearer ${key}` ? next() : response.sendStatus(403),
  );
  app.post('/verify', async (request, response) => {
    const verdict = await portal.verify(request.body);
    response.status({ bad_credentials: 401, locked: 423 }[verdict.refusal] ?? 200).json(verdict);
  });
  app.get('/accounts/:identityId', async (request, response) => {
    const account = await portal.findAccount(request.params.identityId);
    response.status(account ? 200 : 404).json(account);
  });
  return listenOnLoopback(app);
}

async function serveMail(mailer) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) =>
      text(stream)
        .then((raw) => mailer.receive(raw))
        .then(() => done(), done),
  });
  // A server that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return smtp;
}

/** What `npm start` needs around it, all on loopback: a database, a portal and a mail server. */
export async function startSurroundings() {
  const scratch = await createScratchDatabase();
  const [accounts, mailbox] = [[], []];
  const portal = createPortalStandIn(accounts);
  const mailer = { receive: async (raw) => mailbox.push(raw) };
  const [portalKey, clinicApiKey] = [randomUUID(), randomUUID()];
  const portalListener = await servePortal(portal, portalKey);
  const smtp = await serveMail(mailer);

  return {
    accounts,
    mailbox,
    portal,
    mailer,
    clinicApiKey,
    env: {
      DATABASE_URL: scratch.url,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      PORTAL_URL: `http://127.0.0.1:${portalListener.address().port}`,
      PORTAL_KEY: portalKey,
      CLINIC_API_KEY: clinicApiKey,
      CLINIC_TIMEZONE: 'Europe/Warsaw',
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Arnika <arnika@example.com>',
    },
    async stop() {
      portalListener.close().closeAllConnections();
      smtp.close();
      await scratch.drop();
    },
  };
}

/** Runs the production entry in a process of its own. If it stops at once, its message is thrown. */
export async function startProductionServer(env, nodeArguments = AS_NPM_START) {
  const child = spawn(process.execPath, nodeArguments, { env, cwd: ROOT });
  const complaint = text(child.stderr);
  const exit = once(child, 'exit');

  const [firstLine] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  if (child.exitCode !== null) throw new Error(await complaint);
  return {
    child,
    url: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
