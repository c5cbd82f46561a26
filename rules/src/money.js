// Patients know their currency in its home spelling: "220 zł", not "PLN 220".
const HOME_LOCALES = { PLN: 'pl', CZK: 'cs', RON: 'ro', SEK: 'sv' };

const formatterOf = (currency, options) =>
  new Intl.NumberFormat(HOME_LOCALES[currency] ?? 'en', {
    style: 'currency',
    currency,
    ...options,
  });

export function formatMoney(amountMinor, currency) {
  const { maximumFractionDigits } = formatterOf(currency).resolvedOptions();
  const amount = amountMinor / 10 ** maximumFractionDigits;
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : maximumFractionDigits;
  return formatterOf(currency, { minimumFractionDigits }).format(amount);
}

/** What the clinic holds for a visit and is not returning. */
export const keptOf = ({ paidMinor, refundDueMinor }) => paidMinor - refundDueMinor;

export const dueOf = (visit) =>
  visit.status !== 'cancelled' && ['unpaid', 'pending'].includes(visit.paymentStatus)
    ? visit.priceMinor - keptOf(visit)
    : 0;
