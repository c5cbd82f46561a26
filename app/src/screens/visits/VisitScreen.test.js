import { openSignedIn, sees, tap } from '@arnika/test/screens/app';
import { slot, type, visit, withVisit } from '@arnika/test/screens/samples';
import { Linking } from 'react-native';

test('a telephone consultation shows the number that the clinic will ring, and reception can be rung', async () => {
  const call = {
    ...visit,
    callbackPhone: '+48600100200',
    slot: { ...slot, consultationType: { ...type, mode: 'telephone' } },
  };
  Linking.openURL.mockResolvedValue();
  await openSignedIn(withVisit(call));
  await tap(/Next visit/, 'Call +48 22 000 00 01');
  sees('We will call +48600100200');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+48220000001');
});

test('the calendar entry has the true instant and nothing medical', async () => {
  const { device } = await openSignedIn(withVisit(visit));
  await tap(/Next visit/, 'Add to calendar');
  const [[event]] = device.calendar.addEvent.mock.calls;
  expect(event.startDate.toISOString()).toBe(slot.startAt);
  expect(JSON.stringify(event)).not.toMatch(/Dermatolog|Wrona/);
});
