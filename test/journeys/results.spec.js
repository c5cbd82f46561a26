import { readFile } from 'node:fs/promises';
import { expect, february, ok, test } from '../browser/fixtures.js';
import { scanNamed } from '../browser/furnish.js';
import { attached, pdfOf, ultrasoundOn } from '../support/sampleRecords.js';

const PDF = pdfOf('A report that says something private');

const savedFiles = (page) =>
  page.evaluate(async () =>
    Array.fromAsync((await navigator.storage.getDirectory()).values(), async (file) =>
      (await file.getFile()).text(),
    ).catch(() => null),
  );

test('Lab result flag', async ({ phone, page, patient, clinic }) => {
  await clinic.addResult(patient);
  await phone.signIn(patient);
  await phone.tap('Results, 1 new', /^Lipid panel.*New/);
  await phone.sees('6.3 mmol/L', 'Reference: up to 5');
  await expect(phone.text(/^High$/)).toHaveCount(1);

  await phone.tap('Back');
  await expect(page.getByRole('img', { name: 'New' })).toHaveCount(0);
  await phone.openTab('Home');
  await expect(phone.find('button', 'Notifications, 0 unread')).toBeVisible();
  await phone.lacks('1 new');
});

test('a result that is read offline stays read, and the server hears of it later', async ({
  phone,
  patient,
  clinic,
}) => {
  await clinic.addResult(patient);
  await phone.signIn(patient, { biometrics: true });
  await phone.setOffline();
  await phone.tap('Results, 1 new', /^Lipid panel/);
  await phone.sees('Total cholesterol', 'Saved on this phone');

  await phone.open();
  await phone.tap('Recognised');
  await phone.sees('Lab and scans');
  await phone.setOffline(false);
  await expect.poll(async () => (await ok(patient.get('/home'))).newResults).toBe(0);
});

test('a PDF opens with the published bytes, offline too, until a withdrawal takes it off the phone', async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  const result = await clinic.addResult(patient, {
    ...ultrasoundOn('2027-01-05', '6'),
    attachments: [attached(PDF), scanNamed('Right lobe')],
  });
  await phone.signIn(patient, { biometrics: true });
  await phone.tap(/^Results/, /^Thyroid/);

  const [viewer] = await Promise.all([
    page.context().waitForEvent('page'),
    phone.tap('Open PDF report'),
  ]);
  await expect.poll(() => viewer.url()).toMatch(/^blob:/);
  expect(await page.evaluate(async (url) => (await fetch(url)).text(), viewer.url())).toBe(
    PDF.toString(),
  );
  await viewer.close();
  await phone.sees('Saved on this phone');
  expect(await savedFiles(page)).toEqual(Array(2).fill(expect.not.stringMatching(/private|PNG/)));

  await phone.setOffline();
  await phone.open();
  await phone.tap('Recognised', /^Results/, /^Thyroid/);
  const [shared] = await Promise.all([
    page.waitForEvent('download'),
    phone.tap('Share PDF report'),
  ]);
  expect([shared.suggestedFilename(), await readFile(await shared.path())]).toEqual([
    'Thyroid ultrasound 2027-01-05.pdf',
    PDF,
  ]);

  await ok(result.revise({ published: false }));
  await phone.setOffline(false);
  await phone.sees('The clinic has withdrawn this result');
  await expect.poll(() => savedFiles(page)).toEqual([]);
  await expect.poll(phone.rawStorage).not.toContain(result.id);
  await phone.tap('Back');
  await phone.sees('No results yet');
});

test('a correction is new again, and replaces the text and the file on the phone', async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  const result = await clinic.addResult(patient, {
    ...ultrasoundOn('2027-01-05', '6'),
    attachments: [scanNamed('Wrong lobe')],
  });
  await phone.signIn(patient);
  await phone.tap(/^Results/, /^Thyroid/);
  await phone.sees('Saved on this phone');
  await phone.lacks('PDF');
  await phone.tap('Back');

  await ok(result.revise({ conclusion: 'The nodule is in the left lobe.', attachments: [] }));
  await phone.leaveAndReturn();
  await expect.poll(() => savedFiles(page)).toEqual([]);
  await phone.setOffline();
  await phone.tap(/^Thyroid.*Corrected.*New/);
  await phone.sees('Corrected on 1 February 2027', 'The nodule is in the left lobe.');
});

test('a series is compared, charted and stepped through, and leads to its follow-up', async ({
  phone,
  patient,
  clinic,
  town,
}) => {
  await town.addSlot(february(9));
  const followUp = { followUpTypeId: town.type.id, facilityId: town.facility.id };
  for (const [date, size] of [
    ['2025-06-17', '4'],
    ['2026-06-18', '5,5'],
    ['2027-01-05', '6'],
  ]) {
    await clinic.addResult(patient, { ...ultrasoundOn(date, size), ...followUp });
  }
  await phone.signIn(patient);
  await phone.tap(/^Results/, /^Thyroid/);
  await phone.sees('5,5 mm', '6 mm');
  await expect(
    phone.find('img', 'Nodule: 4 mm on 17 Jun 2025, 5,5 mm on 18 Jun 2026, 6 mm on 5 Jan 2027'),
  ).toBeVisible();

  await phone.tap('Earlier exam');
  await phone.sees('18 Jun 2026 · Dr Marta Sowa · Wola Centre', 'Later exam');
  await phone.tap('Book follow-up');
  await phone.sees('Tuesday 9 February');
});

test('images are swiped through, and zoomed by a double tap or a pinch', async ({
  phone,
  patient,
  clinic,
}) => {
  await clinic.addResult(patient, {
    ...ultrasoundOn('2027-01-05', '6'),
    attachments: [scanNamed('Right lobe'), scanNamed('Left lobe')],
  });
  await phone.signIn(patient);
  await phone.tap(/^Results/, /^Thyroid/, 'Image: Right lobe');
  await expect(phone.find('img', 'Right lobe')).toBeVisible();
  await phone.swipeLeft();
  await phone.sees('2 of 2');

  const picture = phone.find('img', 'Left lobe');
  const drawnWidth = async () => (await picture.locator('> div').boundingBox()).width;
  await picture.dblclick({ delay: 30 });
  await expect.poll(drawnWidth).toBe(390 * 2.5);
  await phone.tap('Zoom out', 'Zoom out');
  await expect.poll(drawnWidth).toBe(390);
  await phone.touch((step) => [
    { id: 0, x: 170 - 12 * step, y: 350 },
    { id: 1, x: 220 + 12 * step, y: 350 },
  ]);
  await expect.poll(drawnWidth).toBeGreaterThan(600);
});
