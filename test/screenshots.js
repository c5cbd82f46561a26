// Regenerates the README's pictures from the demo clinic.
import { fileURLToPath } from 'node:url';
import { TEST_LOGIN } from '@arnika/dev/logins';
import { chromium } from '@playwright/test';
import { CHROMIUM, PHONE } from './browser/chromium.js';
import { installApp } from './browser/phone.js';
import { startDemoClinic } from './support/demoClinic.js';
import { exportForBrowser } from './support/exportBundles.js';

const [clinic, browser] = await Promise.all([
  startDemoClinic(),
  chromium.launch(CHROMIUM),
  exportForBrowser(),
]);
try {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2 });
  await page.clock.install({ time: clinic.clock.now() });
  const phone = await installApp(page, clinic.url);

  async function capture(name, ...taps) {
    await phone.tap(...taps);
    await page.waitForTimeout(1000);
    await page.screenshot({
      path: fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url)),
    });
  }

  await phone.signIn({ account: TEST_LOGIN });
  await capture('earliest-slot', /^Book,/, /^Dermatology/, 'Time', 'After 17:00');
  await capture('home', 'Book this', 'Confirm booking', 'Done');
  await capture('ultrasound', /^Results/, /^Thyroid ultrasound/);
  await phone.tap('Back');
  await phone.openTab('Home');
  await phone.setOffline();
  await capture('prescription', /Show QR/);
} finally {
  await Promise.all([browser.close(), clinic.stop()]);
}
