import { test as base, expect } from '@playwright/test';
import { startClinic } from '../support/clinic.js';
import { NOW } from '../support/dates.js';
import { installApp } from './phone.js';

export { ok } from '../support/apiClient.js';
export { february } from '../support/dates.js';
export { expect };

// Chromium itself logs each refused or failed request.
const isComplaint = (message) =>
  ['error', 'warning'].includes(message.type()) && !/Failed to load resource/.test(message.text());

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its pattern.
  async clinic({}, provide) {
    const clinic = await startClinic();
    clinic.clock.set(NOW);
    clinic.sweep.start();
    await provide(clinic);
    await clinic.stop();
  },

  town: async ({ clinic }, provide) => provide(await clinic.addTown()),

  patient: async ({ clinic }, provide) => provide(await clinic.addPatient()),

  /** Every journey also proves that the console stays clean and that no third party is called. */
  async phone({ page, clinic }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => isComplaint(message) && complaints.push(message.text()));
    page.on(
      'request',
      (request) =>
        /^https?:\/\/(?!localhost:|127\.0\.0\.1:)/.test(request.url()) &&
        complaints.push(request.url()),
    );

    await page.clock.install({ time: new Date(NOW) });
    await provide(await installApp(page, clinic.url));
    expect(complaints).toEqual([]);
  },

  /** Sets the server's clock and the phone's. */
  travelTo: ({ page, clinic }, provide) =>
    provide(async (instant) => {
      clinic.clock.set(instant);
      await page.clock.setSystemTime(new Date(instant));
    }),
});
