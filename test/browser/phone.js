import { join } from 'node:path';
import { expect } from '@playwright/test';
import { distOf } from '../support/exportBundles.js';

// Nothing listens here. The export is handed to the page from disk, so that it opens with no
// network, as an installed app does.
const APP_ORIGIN = 'http://localhost:8099';

/** The app in a page, driven by the words and roles that a patient meets. */
export async function installApp(page, apiUrl) {
  const context = page.context();
  const devTools = await context.newCDPSession(page);
  await context.route(`${APP_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({
      path: join(distOf('dev'), pathname === '/' ? 'index.html' : decodeURIComponent(pathname)),
    });
  });
  await page.addInitScript((url) => Object.assign(globalThis, { ARNIKA_API_URL: url }), apiUrl);

  const find = (role, name) =>
    page
      .getByRole(role, { name, exact: typeof name === 'string' })
      .filter({ visible: true })
      .first();
  // Tabs that are not in front stay drawn, behind the one that is.
  const text = (words) =>
    page.getByText(words).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true });

  const phone = {
    taps: 0,
    find,
    text,
    open: () => page.goto(APP_ORIGIN),
    setOffline: (isOffline = true) => context.setOffline(isOffline),
    fill: (label, value) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value),
    lacks: (words) => expect(text(words)).toHaveCount(0),
    openTab: (name) => find('tab', name).click(),
    choose: (name) => find('radio', name).click(),

    async sees(...texts) {
      for (const words of texts) await expect(text(words).first()).toBeVisible();
    },

    async tap(...names) {
      for (const name of names) await find('button', name).click();
      phone.taps += names.length;
    },

    async enterPassword({ login, password }) {
      await phone.fill('Login', login);
      await phone.fill('Password', password);
      await phone.tap('Sign in');
    },

    /** Opens the app, signs in for the first time, and waits for the first sync. */
    async signIn(
      { account },
      { biometrics = false, screenLock = false, waitsForSync = true } = {},
    ) {
      await phone.open();
      await phone.enterPassword(account);
      if (screenLock) await find('switch', /screen lock/).click();
      await phone.tap(biometrics ? 'Enable biometrics' : 'Not now');
      if (waitsForSync) await expect.poll(phone.rawStorage).toMatch(/syncedAt\\":\d/);
      phone.taps = 0;
    },

    /** Sets the text size to 200%, for the next opening. */
    enlargeText: () => devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } }),

    /** Moves fingers in ten steps. `fingersAt(step)` gives their places. */
    async touch(fingersAt) {
      for (let step = 0; step <= 10; step++) {
        await devTools.send('Input.dispatchTouchEvent', {
          type: step ? 'touchMove' : 'touchStart',
          touchPoints: fingersAt(step),
        });
      }
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },

    swipeLeft: () => phone.touch((step) => [{ x: 260 - 20 * step, y: 200 }]),

    rawStorage: () => page.evaluate(() => JSON.stringify(localStorage)),

    setInBackground: (isHidden) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isHidden ? 'hidden' : 'visible',
      ),

    async leaveAndReturn() {
      await phone.setInBackground(true);
      await expect(page.getByTestId('cover').first()).toBeVisible();
      await phone.setInBackground(false);
    },
  };
  return phone;
}
