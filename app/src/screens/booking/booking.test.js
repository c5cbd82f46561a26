import { SECOND } from '@arnika/rules/time';
import { lacks, openSignedIn, screen, sees, tap, wait } from '@arnika/test/screens/app';
import { listOf, slot, type, visit } from '@arnika/test/screens/samples';

const findSlot = () => tap(/^Book,/, 'Warszawa', /^Dermatology/);

test('a booking ends in a ticket and a haptic tick', async () => {
  const { api, device } = await openSignedIn();
  await findSlot();
  sees('Thursday 4 February', '17:20', 'Dr Joanna Wrona', 'Przykładowa 20, Warszawa', '220 zł');
  await tap('Book this');
  await wait(19 * SECOND);
  sees('Held for you for 9:41', 'Change or cancel until Wed 3 Feb, 17:20');

  await tap('Confirm booking');
  sees('Your visit is booked');
  expect(device.haptics.confirm).toHaveBeenCalledTimes(1);
  expect(api.received('POST /appointments')[0].body).toMatchObject({
    slotId: slot.id,
    priceMinor: 22000,
    payAtVisit: true,
  });
});

test('a 5xx, or 15 seconds of silence, offers to try again', async () => {
  const { api } = await openSignedIn();
  api.fail('GET /slots/earliest', 'internal');
  await findSlot();
  sees('Something went wrong – try again');

  api.delay('GET /slots/earliest', 60 * SECOND);
  await tap('Try again');
  await wait(14 * SECOND);
  lacks('Something went wrong');
  await wait(SECOND);
  sees('Something went wrong – try again');

  api.recover('GET /slots/earliest');
  await tap('Try again');
  sees('17:20');
});

test('a 409 at confirmation says so and proposes the next slot', async () => {
  const { api } = await openSignedIn();
  await findSlot();
  await tap('Book this');
  api.fail('POST /appointments', 'slot_unavailable');
  api.answer('GET /slots/earliest', {
    slot: { ...slot, id: 'next', startAt: '2027-02-05T08:00:00.000Z' },
  });
  await tap('Confirm booking');
  sees('Slot no longer available', 'Friday 5 February');
});

test.each([
  ['same_type_same_day', 'You already have a visit of this type on that day'],
  ['overlaps_visit', 'You have another visit at that time'],
  ['too_many_upcoming', 'You already have 5 upcoming visits'],
])('%s has its own sentence', async (code, sentence) => {
  const { api } = await openSignedIn();
  api.fail('POST /slots/slot/hold', code);
  await findSlot();
  await tap('Book this');
  sees(sentence);
});

test('at five visits the patient hears of the limit before choosing a slot', async () => {
  const five = listOf(...[1, 2, 3, 4, 5].map((id) => ({ ...visit, id })));
  await openSignedIn({ 'GET /appointments': five });
  await tap(/^Book,/);
  sees('You already have 5 upcoming visits');
  await tap(/^Dermatology/);
  expect(screen.getByRole('button', { name: 'Book this' })).toBeDisabled();
});

test('with no online payment, a telephone consultation says to call reception', async () => {
  await openSignedIn({
    'GET /slots/earliest': { slot: { ...slot, consultationType: { ...type, mode: 'telephone' } } },
  });
  await findSlot();
  sees('please call reception', 'Call +48 22 000 00 01');
  lacks('Book this');
});
