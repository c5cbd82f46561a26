// Exports the production bundles, and fails if one is too large or holds a module from dev/ or test/.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { distOf, runExpo } from './support/exportBundles.js';

const MAX_BYTES = 5_000_000;

const inDist = (path) => join(distOf('app'), path);
const readJson = async (path) => JSON.parse(await readFile(inDist(path), 'utf8'));

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo('app', ['export', '--source-maps', ...bytecode], {
  EXPO_PUBLIC_API_URL: 'https://arnika.example.org',
});

const { fileMetadata } = await readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = await readJson(`${bundle}.map`);
  assert.ok(sources.includes('/app/src/App.js'), 'Sources are named from the root of the project');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|server)\//.test(source)),
    [],
  );

  const { size } = await stat(inDist(bundle));
  assert.ok(size < MAX_BYTES, `The ${platform} bundle has ${size} bytes`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
