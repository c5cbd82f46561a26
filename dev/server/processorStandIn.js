import { formatMoney } from '@arnika/rules/money';
import { Router } from 'express';

const checkoutPage = ({ amountMinor, currency }) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Test payment</title>
<body style="max-width: 360px; margin: 32px auto; padding: 16px; border: 3px dashed #92400e; font: 16px system-ui">
<h1>Test payment</h1>
<p>A development stand-in. No money moves, whatever you press.</p>
<h2>${formatMoney(amountMinor, currency)}</h2>
<form method="post">
  <button formaction="?outcome=succeeded" style="padding: 12px 24px">Approve</button>
  <button formaction="?outcome=failed" style="padding: 12px 24px">Decline</button>
</form>`;

/** Stands in for the payment processor, with a checkout page of its own and a ledger that tests read. */
export function createProcessorStandIn({ delay = 0 } = {}) {
  const checkouts = new Map();
  const refunds = new Map();
  let pagesUrl = 'http://127.0.0.1';

  function decide(paymentId, outcome) {
    const checkout = checkouts.get(paymentId);
    if (checkout?.status === 'pending') checkout.status = outcome;
  }

  return {
    checkouts,
    refunds,
    decide,

    async createCheckout({ paymentId, ...terms }) {
      if (!checkouts.has(paymentId)) checkouts.set(paymentId, { ...terms, status: 'pending' });
      return { providerRef: paymentId, url: `${pagesUrl}/test-processor/${paymentId}` };
    },
    // A restart forgets every checkout, so those from before it can only fail.
    getStatus: async ({ providerRef }) => checkouts.get(providerRef)?.status ?? 'failed',
    cancelCheckout: async ({ providerRef }) => decide(providerRef, 'failed'),
    async refund({ refundId, ...refund }) {
      refunds.set(refundId, refund);
    },

    pagesAt(url) {
      pagesUrl = url;
      return Router().all(
        '/test-processor/:id',
        ({ method, params: { id }, query }, response, next) => {
          if (!checkouts.has(id)) return next();
          if (method !== 'POST') return response.send(checkoutPage(checkouts.get(id)));
          setTimeout(
            () => decide(id, query.outcome === 'succeeded' ? 'succeeded' : 'failed'),
            delay,
          );
          return response.redirect(303, checkouts.get(id).returnUrl);
        },
      );
    },
  };
}
