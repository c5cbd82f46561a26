import { createHash } from 'node:crypto';
import { expect, february, ok, test } from '../browser/fixtures.js';
import { scanScreen } from '../browser/qr.js';
import { PRESCRIPTION } from '../support/sampleRecords.js';

const expectQr = (page, text = PRESCRIPTION.qrPayload) =>
  expect.poll(() => scanScreen(page)).toEqual({ text, hasMargin: true });
const expectNoQr = (page) => expect(page.getByLabel('Prescription QR code')).toHaveCount(0);
const payloadOf = (length, seed = '') =>
  createHash('shake256', { outputLength: length }).update(seed).digest('base64').slice(0, length);

test('Prescription QR', async ({ phone, page, patient, clinic }) => {
  await clinic.addPrescription(patient);
  await clinic.addPrescription(patient, {
    validUntil: '2027-01-20',
    items: [{ drugName: 'Ibuprofen' }],
  });
  await phone.signIn(patient);
  await phone.openTab('Prescriptions');

  await phone.tap(/^Amoxicillin.*9 days left/);
  await expectQr(page);
  await phone.tap('Access code 0 0 4 2, copy');
  await phone.sees('Access code copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('0042');

  await phone.tap('Back');
  await phone.fill('Search by drug', 'IBU');
  await phone.lacks('Amoxicillin');
  await phone.tap(/^Ibuprofen/);
  await phone.sees('It was valid until 20 January 2027');
  await expectNoQr(page);
});

test('Offline QR', async ({ phone, page, patient, clinic }) => {
  await clinic.addPrescription(patient);
  await phone.signIn(patient);
  await phone.openTab('Prescriptions');
  await phone.setOffline();
  await phone.tap(/^Amoxicillin/);
  await phone.sees('Offline – data from 09:00');
  await expectQr(page);

  await phone.tap('Back');
  await phone.openTab('Home');
  await expect(phone.find('button', /^Book,/)).toBeDisabled();
  await phone.setOffline(false);
  await expect(phone.find('button', /^Book,/)).toBeEnabled();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test.describe(`${viewport.width} wide, in dark mode`, () => {
    test.use({ viewport, colorScheme: 'dark' });

    test('large text, no signal, closed two days ago, never opened: one prompt and one tap', async ({
      phone,
      page,
      patient,
      clinic,
      travelTo,
    }) => {
      await clinic.addPrescription(patient);
      await phone.enlargeText();
      await phone.signIn(patient, { biometrics: true });
      await phone.setOffline();
      await travelTo(february(3));
      await phone.open();

      await phone.tap('Recognised');
      await expect(phone.find('button', /Show QR/)).toBeInViewport();
      await phone.tap(/Show QR/);
      await phone.sees('Offline – data from 1 Feb, 09:00');
      await expectQr(page);
    });

    test('payloads of 0, 44, 200 and 1,000 bytes give the access code alone, then QRs that scan', async ({
      phone,
      page,
      patient,
      clinic,
    }) => {
      const payloads = ['', payloadOf(44), `żółć${payloadOf(192)}`, payloadOf(1000)];
      for (const [index, qrPayload] of payloads.entries())
        await clinic.addPrescription(patient, { qrPayload, validUntil: `2027-02-1${index}` });
      await phone.signIn(patient);
      await phone.tap(/^Amoxicillin/);
      await phone.sees('This prescription has no QR', '0042');
      await expectNoQr(page);

      await phone.tap('Next prescription');
      for (const payload of payloads.slice(1)) {
        await expectQr(page, payload);
        await phone.swipeLeft();
      }
    });
  });
}

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("with no signal, the QR goes at the clinic's midnight", async ({
    phone,
    page,
    patient,
    clinic,
    travelTo,
  }) => {
    await clinic.addPrescription(patient);
    await travelTo('2027-02-10T22:58Z');
    await phone.signIn(patient);
    await phone.setOffline();
    await travelTo('2027-02-10T22:59Z');
    await phone.tap(/Show QR/);
    await phone.sees('Valid until 10 February 2027');
    await expectQr(page);

    await page.clock.fastForward('01:00');
    await phone.sees('Expired');
    await expectNoQr(page);
  });
});

test('a prescription cancelled while only the list was open has no QR offline', async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  const prescription = await clinic.addPrescription(patient);
  await phone.signIn(patient, { biometrics: true });
  await phone.tap(/Show QR/, 'Back');
  await phone.openTab('Prescriptions');
  await ok(prescription.revise({ status: 'cancelled' }));
  await phone.leaveAndReturn();
  await phone.sees('Cancelled');

  await phone.setOffline();
  await phone.open();
  await phone.tap('Recognised', /^Prescriptions/, /^Amoxicillin/);
  await phone.sees('The clinic cancelled this prescription');
  await expectNoQr(page);
});

test("the phone's screen lock opens the prescriptions to collect, and nothing else", async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  await clinic.addPrescription(patient);
  await phone.signIn(patient, { screenLock: true });
  await phone.setOffline();
  await phone.open();
  await phone.tap('Show my prescriptions', 'Cancel', 'Show my prescriptions', 'Unlock');
  await expectQr(page);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await phone.tap('Back');
  await phone.sees('No account?');
});

test('a network that reaches no server counts as offline, and a damaged cache is dropped', async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  await clinic.addPrescription(patient);
  await phone.signIn(patient, { biometrics: true });
  await page.evaluate(() => localStorage.setItem('arnika.cache.1.visits/upcoming#0', 'damaged'));
  await page.route(`${clinic.url}/**`, (route) => route.abort());

  await phone.open();
  await phone.tap('Recognised');
  await phone.sees('Offline – data from', 'This is not saved on your phone', 'Amoxicillin');
  await page.unrouteAll();
  await phone.sees('No upcoming visits');
});

test("500 prescriptions and 500 results fit Android's limits, and show no name, drug, payload or token", async ({
  phone,
  patient,
  clinic,
}) => {
  const doctorId = (await clinic.addDoctor()).id;
  const items = Array(5).fill({
    ...PRESCRIPTION.items[0],
    dosage: 'One capsule with water. '.repeat(8),
  });
  const history = { doctorId, items, qrPayload: payloadOf(1000), status: 'dispensed' };
  for (let count = 0; count < 500; count++)
    await Promise.all([clinic.addPrescription(patient, history), clinic.addResult(patient)]);
  await phone.signIn(patient, { biometrics: true });

  const stored = await phone.rawStorage();
  expect(stored.length).toBeGreaterThan(2e6);
  expect(stored.length).toBeLessThan(4e6);
  for (const value of Object.values(JSON.parse(stored))) {
    expect(value.length).toBeLessThan(2e6);
    const readable = value + Buffer.from(value, 'base64').toString();
    expect(
      readable.match(/Testowa|Amoxicillin|Lipid panel|[\w-]{43}\.[\w-]{43}/)?.[0],
    ).toBeUndefined();
    expect(readable.includes(history.qrPayload.slice(0, 20))).toBe(false);
  }

  await phone.setOffline();
  await phone.open();
  await phone.tap('Recognised', /^Prescriptions/);
  await phone.sees('Dispensed');
});
