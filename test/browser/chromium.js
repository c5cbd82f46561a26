import which from 'which';

export const CHROMIUM = { executablePath: which.sync(process.env.CHROMIUM ?? 'chromium') };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  timezoneId: 'Europe/Warsaw',
  permissions: ['local-network-access', 'clipboard-read', 'clipboard-write'],
};
