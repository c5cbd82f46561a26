import { SECOND } from '@arnika/rules/time';
import { createTestDevice } from '@arnika/test/screens/testDevice';
import { connectClient } from '../services/client';
import { createSavedFiles } from './savedFiles';
import { createVault } from './vault';

/** A store whose downloads report progress after each of the `pauses`, in seconds. */
async function storeWithDownloads(...pauses) {
  async function adapter({ onDownloadProgress }) {
    for (const seconds of pauses) {
      await jest.advanceTimersByTimeAsync(seconds * SECOND);
      onDownloadProgress({ loaded: 1 });
    }
    return { status: 200, data: new ArrayBuffer(4) };
  }
  connectClient(
    { adapter },
    { credential: { ending: () => new AbortController().signal, accessToken: () => '' } },
  );

  const device = createTestDevice();
  const vault = createVault(device);
  await vault.create();
  const store = createSavedFiles(device.files, vault);
  return {
    ...store,
    files: device.files,
    open: (size = 4) => store.bytesOf('result', { id: 'pdf', path: '/pdf', size }),
  };
}

test('a slow download goes on past 15 seconds while bytes arrive', async () => {
  const { open, names } = await storeWithDownloads(14, 14, 14);
  expect(await open()).toHaveLength(4);
  expect(await names()).toEqual(['result_pdf']);
});

test('a download that stalls or ends short fails, and is not saved', async () => {
  await expect((await storeWithDownloads(1, 16)).open()).rejects.toThrow();
  const { open, names } = await storeWithDownloads();
  await expect(open(5)).rejects.toThrow('cut short');
  expect(await names()).toEqual([]);
});

test('past 200 MB, the oldest files make room', async () => {
  const { open, names, files } = await storeWithDownloads();
  for (const name of ['oldest', 'older', 'recent']) {
    await files.write(name, { length: 90 * 2 ** 20 });
    jest.advanceTimersByTime(SECOND);
  }
  await open();
  expect(await names()).toEqual(['older', 'recent', 'result_pdf']);
});
