import { formatMoney } from '@arnika/rules/money';
import { whenOf } from '../booking/messages.js';
import { notify } from '../notifications/notify.js';

const WORDS = {
  succeeded: (amount, visit) => ['Payment received', `${amount} for ${visit}.`],
  returned: (amount, visit) => [
    'Your payment will be refunded',
    `${amount} could not be used for ${visit}.`,
  ],
  failed: (amount, visit) => ['Payment failed', `${amount} was not taken for ${visit}.`],
  refunded: (amount, visit) => [
    'Refund sent',
    `${amount} for ${visit}. Your bank may take a few days to show it.`,
  ],
};

export function tellOfMoney(work, visit, event, amountMinor) {
  const [title, body] = WORDS[event](
    formatMoney(amountMinor, visit.currency),
    `your visit on ${whenOf(visit)}`,
  );
  return notify(work, [
    { patientId: visit.patientId, type: 'payment', targetId: visit.id, title, body },
  ]);
}
