import { z } from 'zod';
import { timezone } from './http/fields.js';

const isLoopback = (url) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

const address = (protocol, example) =>
  z.string().pipe(z.url({ protocol, abort: true, error: `must be an address like ${example}` }));

const webAddress = address(/^https?$/, 'https://example.org')
  .refine((url) => /^https:/i.test(url) || isLoopback(url), 'must use https, except on loopback')
  .transform((url) => url.replace(/\/+$/, ''));

const wholeNumber = (least, most) => {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
};

const environment = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: webAddress,
  PORTAL_URL: webAddress,
  PORTAL_KEY: z.string(),
  CLINIC_API_KEY: z.string().min(32, 'must have 32 characters or more'),
  CLINIC_TIMEZONE: timezone,
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  PAYMENT_MODULE: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(600),
});

/** Returns `{settings}`, or `{complaints}`: one line for each setting that is missing or bad. */
export function readSettings(variables) {
  const given = Object.entries(variables).map(([name, value]) => [name, value.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (error) return { complaints: error.issues.map(({ path, message }) => `${path}: ${message}`) };

  return {
    settings: {
      databaseUrl: data.DATABASE_URL,
      port: data.PORT,
      host: data.HOST,
      publicUrl: data.PUBLIC_URL,
      portal: { url: data.PORTAL_URL, key: data.PORTAL_KEY },
      mail: { url: data.SMTP_URL, from: data.MAIL_FROM, requireTLS: !isLoopback(data.SMTP_URL) },
      clinicApiKey: data.CLINIC_API_KEY,
      clinicTimezone: data.CLINIC_TIMEZONE,
      paymentModule: data.PAYMENT_MODULE,
      rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    },
  };
}
