import { publishDemoClinic } from '@arnika/dev/demo';
import { DEV_CLINIC_API_KEY, TEST_LOGIN } from '@arnika/dev/logins';
import { startClinic } from './clinic.js';
import { NOW } from './dates.js';

/** What `npm run dev` serves, on a database of its own and a fixed day. */
export async function startDemoClinic() {
  const clinic = await startClinic({ clinicApiKey: DEV_CLINIC_API_KEY });
  clinic.accounts.push(TEST_LOGIN);
  clinic.clock.set(NOW);
  await publishDemoClinic(clinic.url, clinic.clock);
  return clinic;
}
