import { SECOND } from '@arnika/rules/time';
import { lacks, openSignedIn, sees, tap, wait } from '@arnika/test/screens/app';
import { home, visit, withVisit } from '@arnika/test/screens/samples';

test('a booking that expires while its payment waits is not said to be kept', async () => {
  const payment = {
    id: 'payment',
    status: 'pending',
    amountMinor: 22000,
    currency: 'PLN',
    sheetUrl: 'https://example.org/pay',
  };
  const { api } = await openSignedIn({
    ...withVisit(visit),
    'GET /home': { ...home, onlinePayment: true },
    'POST /appointments/visit/payments': payment,
    'GET /payments/payment': payment,
  });
  await tap(/Next visit/, /^Pay 220/);
  sees('Waiting for your payment');

  const expired = { ...visit, status: 'cancelled', cancelReason: 'It was not paid in time' };
  for (const [call, answer] of Object.entries(withVisit(expired))) api.answer(call, answer);
  api.answer('GET /payments/payment', { ...payment, status: 'failed', sheetUrl: null });
  await wait(3 * SECOND);
  sees('This visit was cancelled', 'It was not paid in time');
  lacks('appointment kept');
});
