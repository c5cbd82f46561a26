import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runExpo } from '../support/exportBundles.js';

const generate = (address) =>
  runExpo('app', ['config', '--type', 'introspect', '--json'], { EXPO_PUBLIC_API_URL: address });

const { android, ios } = JSON.parse(await generate('https://arnika.example.org'))._internal
  .modResults;

test('Android asks only for what is used, allows no cleartext, and is not backed up', () => {
  const {
    'uses-permission': permissions,
    application: [application],
  } = android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(asked.sort(), ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:usesCleartextTraffic'], 'false');
});

test('iOS explains each permission in its own words, and allows no cleartext', () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(texts.map(([key]) => key).sort(), [
    'NSCalendarsUsageDescription',
    'NSFaceIDUsageDescription',
  ]);
  for (const [, text] of texts) assert.match(text, /^Arnika /);
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
});

test('a production build without an HTTPS address fails, and says why', async () => {
  for (const address of ['', 'http://arnika.example.org'])
    await assert.rejects(
      generate(address),
      /Set EXPO_PUBLIC_API_URL to the server's HTTPS address/,
    );
});
