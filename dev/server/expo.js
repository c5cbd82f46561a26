import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as pause } from 'node:timers/promises';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Keeps Expo's command line from calling its servers, downloading DevTools or opening a browser.
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const spawnExpo = (
  workspace,
  args,
  { env, stdio = ['ignore', 'inherit', 'inherit'] } = {},
) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    env: { ...process.env, ...SELF_CONTAINED, ...env },
    stdio,
  });

/** Starts the bundler on the dev entry, and resolves once it answers. It ends with this process. */
export async function startExpo({ port, apiUrl, isOnLan }) {
  const reach = isOnLan ? ['--lan', '--dev-client'] : ['--localhost'];
  const child = spawnExpo('dev', ['start', '--port', port, ...reach], {
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  });
  const ended = once(child, 'exit');
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.on(event, () => child.kill());

  const url = `http://localhost:${port}`;
  while (!child.killed && !(await fetch(`${url}/status`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error('The bundler stopped before it was ready.');
    await pause(200);
  }
  return { url, ended };
}
