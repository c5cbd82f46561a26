import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { spawnExpo } from '@arnika/dev/expo';

export const distOf = (workspace) =>
  fileURLToPath(new URL(`../../${workspace}/dist`, import.meta.url));

/** Runs Expo's command line in a workspace. Returns what it printed, or throws what it complained of. */
export async function runExpo(workspace, args, env) {
  const child = spawnExpo(workspace, args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const [output, complaints, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (exitCode !== 0) throw new Error(complaints || output);
  return output;
}

/** The dev entry, optimised, for a browser. */
export async function exportForBrowser() {
  await runExpo('dev', ['export', '--platform', 'web']);
}
