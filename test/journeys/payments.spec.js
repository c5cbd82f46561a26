import { expect, february, ok, test } from '../browser/fixtures.js';

async function sheetAfter(page, opening) {
  const [sheet] = await Promise.all([page.context().waitForEvent('page'), opening]);
  return sheet;
}

async function pay(page, opening, outcome) {
  const sheet = await sheetAfter(page, opening);
  await sheet.getByRole('link', { name: 'Continue to payment' }).click();
  await sheet.getByRole('button', { name: outcome }).click();
  await expect(sheet.getByRole('heading')).toHaveText('Return to the app');
  await sheet.close();
}

test('Failed payment', async ({ phone, page, patient, town }) => {
  const visit = await ok(patient.book(await town.addSlot(february(4))));
  await phone.signIn(patient);
  await pay(page, phone.tap(/Next visit/, /^Pay 200/), 'Decline');
  await phone.sees('Payment failed – appointment kept, pay later from details');
  expect(await patient.reread(visit)).toMatchObject({ status: 'booked', paymentStatus: 'unpaid' });

  await pay(page, phone.tap('Pay later', /^Pay 200/), 'Approve');
  await phone.sees('Payment received');
});

test('a telephone consultation confirms its number, and its payment is picked up after a restart', async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  await (await clinic.addTown({ type: { mode: 'telephone' } })).addSlot(february(4));
  await phone.signIn(patient, { biometrics: true });
  await phone.tap(/^Book,/, 'Warszawa', /^Dermatology/, 'Book this');
  await phone.sees('Pay now');
  await phone.lacks('Pay at visit');
  await phone.fill('Number for the doctor to ring', '601 200 300');
  await (await sheetAfter(page, phone.tap('Confirm booking'))).close();

  await phone.open();
  await pay(page, phone.tap('Recognised', /^Pay by 09:30/, 'Open the payment page'), 'Approve');
  await phone.tap('Continue');
  await phone.sees('Paid', 'We will call +48601200300');
});

test('pay now, move to a dearer slot, pay the difference, cancel, and see it refunded', async ({
  phone,
  page,
  patient,
  town,
}) => {
  await town.addSlot(february(4));
  await town.addSlot(february(5), { priceMinor: 25000 });
  await phone.signIn(patient);
  await phone.tap(/^Book,/, 'Warszawa', /^Dermatology/, 'Book this');
  await phone.choose(/^Pay now/);
  await pay(page, phone.tap('Confirm booking'), 'Approve');

  await phone.tap('Continue', 'Done', /Next visit/, 'Reschedule', 'Book this');
  await phone.sees('This slot costs 50 zł more');
  await pay(page, phone.tap('Confirm new time'), 'Approve');
  await phone.sees('Your visit is moved', 'Fri 5 Feb, 09:00');

  await phone.tap('Continue', 'Cancel');
  await phone.sees('The 250 zł that you paid online will be refunded in full');
  await page.getByLabel('Reason').selectOption('I feel better');
  await phone.tap('Confirm cancel');
  await phone.sees(/^Refunded$/);
});
