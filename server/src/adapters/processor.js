import { pathToFileURL } from 'node:url';
import pTimeout from 'p-timeout';
import { z } from 'zod';

const TIMEOUT = 6000;

// The payment interface, as what each function resolves with. docs/payments.md describes it.
const ANSWERS = {
  createCheckout: z.object({
    providerRef: z.string().min(1),
    url: z.url({ protocol: /^https?$/ }),
  }),
  getStatus: z.enum(['pending', 'succeeded', 'failed']),
  cancelCheckout: z.unknown(),
  refund: z.unknown(),
};

/** Loads the operator's module, and holds each of its calls to a time limit and to the interface. */
export async function loadProcessor(path) {
  const { default: operators } = await import(pathToFileURL(path));

  const guarded = Object.entries(ANSWERS).map(([name, answer]) => {
    if (typeof operators?.[name] !== 'function')
      throw new Error(`its default export has no function ${name}`);
    const call = async (request) => answer.parse(await operators[name](request));
    return [name, (request) => pTimeout(call(request), { milliseconds: TIMEOUT })];
  });
  return Object.fromEntries(guarded);
}
