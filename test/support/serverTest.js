import { after, beforeEach } from 'node:test';
import { startClinic } from './clinic.js';
import { NOW } from './dates.js';

export { idsOf, invalidFields, ok, refused } from './apiClient.js';
export { february, NOW } from './dates.js';

/** One clinic for a file of `node:test` tests. Each test starts at `NOW`. */
export async function clinicForThisFile(settings) {
  const clinic = await startClinic(settings);
  beforeEach(() => clinic.clock.set(NOW));
  after(clinic.stop);
  return clinic;
}
