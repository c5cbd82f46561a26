import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../browser/fixtures.js';
import { furnish } from '../browser/furnish.js';
import { layoutFaults } from '../browser/layoutFaults.js';
import { SCREENS } from '../browser/screenTable.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const ALL_RECORDS = /127\.0\.0\.1:\d+\/(?!auth|health)/;

const hang = () => {};
const fail = (route) =>
  route.fulfill({ status: 500, json: {}, headers: { 'Access-Control-Allow-Origin': '*' } });

// Lists are cached at sign-in, so they show a wait or a failure only if the fault is there from the start.
const STATES = {
  data: { has: () => true },
  'long data': { has: () => true, isLong: true },
  offline: { has: (screen) => !screen.needsSignal, isOffline: true },
  empty: { has: (screen) => screen.isAlwaysThere, isBare: true },
  'lists loading': { has: (screen) => screen.isAlwaysThere, isBare: true, fault: hang },
  'lists failed': { has: (screen) => screen.isAlwaysThere, isBare: true, fault: fail },
  loading: { has: (screen) => screen.waitsFor, fault: hang },
  failed: { has: (screen) => screen.waitsFor, fault: fail },
};

// With large text, a plain run opens only these states, to save time. A run for the pictures opens all.
const MOST_CROWDED = ['long data', 'offline', 'lists failed'];

async function inspect(page, name, { isWaiting, isAudited = true } = {}) {
  if (!isWaiting)
    await expect(page.getByRole('progressbar').or(page.locator('[aria-busy=true]'))).toHaveCount(0);
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .map(({ finished }) => finished),
    ),
  );

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await expect
      .configure({ soft: true, timeout: 2000 })
      .poll(() => page.evaluate(layoutFaults), `${name} at ${viewport.width}`)
      .toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: test.info().outputPath(`${viewport.width}-${name}.png`) });
  }
  if (!isAudited) return;
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_22_AA)
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
}

async function returnToTabs(page, phone) {
  for (const way of ['Close', 'Back'])
    while (await phone.find('button', way).count()) await phone.tap(way);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

for (const hasLargeText of [false, true]) {
  test.describe(hasLargeText ? 'dark with text at 200%' : 'light', () => {
    test.use({ colorScheme: hasLargeText ? 'dark' : 'light' });
    test.beforeEach(({ phone }) => hasLargeText && phone.enlargeText());
    test.slow();

    test('signing in', async ({ page, phone, patient }) => {
      await phone.open();
      await phone.enterPassword({ ...patient.account, password: 'wrong' });
      await inspect(page, 'sign-in');
      await phone.enterPassword(patient.account);
      await phone.find('switch', /screen lock/).click();
      await inspect(page, 'enrolment');
      await phone.tap('Enable biometrics', /^Results/);
      await phone.open();
      await phone.tap('Not recognised');
      await inspect(page, 'locked');
      await phone.tap('Show my prescriptions', 'Unlock');
      await inspect(page, 'pharmacy');
    });

    for (const [state, { has, isLong, isOffline, isBare, fault }] of Object.entries(STATES)) {
      if (hasLargeText && !process.env.SCREENSHOTS && !MOST_CROWDED.includes(state)) continue;

      test(state, async ({ page, phone, patient, clinic }) => {
        await (isBare ? clinic.addTown() : furnish(clinic, patient, isLong));
        if (fault && isBare) await page.route(ALL_RECORDS, fault);
        await phone.signIn(patient, { waitsForSync: !isBare });
        await phone.setOffline(Boolean(isOffline));

        for (const [name, screen] of Object.entries(SCREENS).filter(([, each]) => has(each))) {
          const breaksOneCall = fault && !isBare;
          if (breaksOneCall) await page.route(screen.waitsFor, fault, { times: 1 });
          await phone.openTab(screen.tab ?? 'Home');
          await phone.tap(...(screen.taps ?? []));
          await inspect(page, name, {
            isWaiting: fault === hang,
            isAudited: !isLong && (!hasLargeText || state === 'data'),
          });

          // A request that hangs would be shared by the next screen, so the app starts afresh.
          if (breaksOneCall) await phone.open().then(() => phone.enterPassword(patient.account));
          else await returnToTabs(page, phone);
        }
      });
    }
  });
}
