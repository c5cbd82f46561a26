import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { dateIn, DAY } from '@arnika/rules/time';
import { ok } from '../support/apiClient.js';
import { createBackOffice } from '../support/backOffice.js';
import { actingAs } from '../support/patientActions.js';
import { startProductionServer, startSurroundings } from '../support/productionServer.js';
import { attached, pdfOf } from '../support/sampleRecords.js';
import { createScratchDatabase } from '../support/scratchDatabase.js';

const around = await startSurroundings();
const server = await startProductionServer(around.env);
const clinic = createBackOffice({ ...around, url: server.url });
after(() => server.stop().then(around.stop));

async function runExamples(page, pattern, env) {
  const markdown = await readFile(new URL(`../../docs/${page}`, import.meta.url), 'utf8');
  const examples = markdown
    .match(/(?<=```sh\n).*?(?=```)/gs)
    .filter((example) => pattern.test(example));
  const cwd = await mkdtemp(join(tmpdir(), 'arnika-'));
  await promisify(execFile)('bash', ['-ec', examples.join('')], {
    cwd,
    env: { ...process.env, ...env },
  }).finally(() => rm(cwd, { recursive: true }));
}

test("the integration page's examples publish a slot, a prescription and two ultrasounds", async () => {
  const day = dateIn(Date.now() + 7 * DAY, 'UTC');
  await runExamples('integration.md', /send/, {
    API: server.url,
    KEY: around.clinicApiKey,
    DAY: day,
    no_proxy: '127.0.0.1',
  });

  const account = { login: randomUUID(), password: randomUUID(), identityId: 'portal-1001' };
  around.accounts.push(account);
  const patient = actingAs(server.url, await ok(clinic.anyone.post('/auth/login', account)));
  const [city] = await patient.list('/cities');
  const [type] = await patient.list('/consultation-types', { cityId: city.id });
  assert.equal(type.earliest.startAt, `${day}T09:00:00.000Z`);
  assert.equal((await patient.list('/prescriptions'))[0].accessCode, '0042');
  assert.equal((await patient.list('/results', { kind: 'ultrasound' })).length, 2);
});

test("the operations page's backup restores sessions, bookings and attachments", async (t) => {
  const [patient, pdf] = [await clinic.addPatient(), pdfOf(randomBytes(500_000))];
  const visit = await ok(
    patient.book(await (await clinic.addTown()).addSlot(Date.now() + 3 * DAY)),
  );
  await clinic.addResult(patient, { attachments: [attached(pdf)] });

  const empty = await createScratchDatabase();
  t.after(empty.drop);
  await runExamples('operations.md', /pg_dump/, {
    DATABASE_URL: around.env.DATABASE_URL,
    EMPTY_DATABASE_URL: empty.url,
  });
  const restored = await startProductionServer({ ...around.env, DATABASE_URL: empty.url });
  t.after(() => restored.stop());

  const again = actingAs(restored.url, patient.tokens);
  assert.deepEqual(await again.reread(visit), visit);
  assert.ok(pdf.equals(await ok(again.get((await again.list('/results'))[0].pdfPath))));
});
