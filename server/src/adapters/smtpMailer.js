import { createTransport } from 'nodemailer';

const TIMEOUT = 10_000;

export function createSmtpMailer({ url, from, requireTLS }) {
  const transport = createTransport({
    url,
    requireTLS,
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });

  return { send: ({ to, subject, text }) => transport.sendMail({ from, to, subject, text }) };
}
