import { client, itemsOf, REQUEST_TIMEOUT } from './client';
import { kept } from './queries';

async function fetchPage(params) {
  const { items, nextCursor } = await client.get('/results', { params });
  // Hundreds of reports would not fit in the list's cache entry.
  return { items: items.map(({ reportText, ...summary }) => summary), nextCursor };
}

/** Every result's summary. Pages are read only as far as the phone's copy differs from the server's. */
export const resultsQuery = kept({
  queryKey: ['results'],
  async queryFn({ client: queryClient, queryKey }) {
    const [versions, firstPage] = await Promise.all([
      client.get('/results/versions').then(itemsOf),
      fetchPage(),
    ]);
    const saved =
      queryClient.getQueryData(queryKey) ?? queryClient.setQueryData(queryKey, firstPage.items);

    const known = new Map([...saved, ...firstPage.items].map((result) => [result.id, result]));
    const isMissing = ({ id, version }) => !(known.get(id)?.version >= version);
    for (let page = firstPage; page.nextCursor && versions.some(isMissing);) {
      page = await fetchPage({ cursor: page.nextCursor, limit: 200 });
      for (const result of page.items) known.set(result.id, result);
    }
    return versions
      .filter((listed) => !isMissing(listed))
      .map(({ id, isRead }) => ({ ...known.get(id), isRead }));
  },
});

export const SAVED_RESULTS = 'result';

/** A result in full. It is kept under its version in `summaries`, so an outdated copy is never shown. */
export function resultQuery(id, summaries) {
  const queryFn = ({ client: queryClient }) =>
    client.get(`/results/${id}`).catch((error) => {
      // It leaves the list at once, so that it stays gone if the signal goes before the next sync.
      if (error.code === 'not_found')
        queryClient.setQueryData(resultsQuery.queryKey, (all) =>
          all?.filter((result) => result.id !== id),
        );
      throw error;
    });

  const summary = summaries.find((result) => result.id === id);
  if (!summary) return { queryKey: ['unlisted result', id], queryFn };
  return kept({ queryKey: [SAVED_RESULTS, id, String(summary.version)], queryFn });
}

export const markResultRead = (id, version) =>
  client.post(
    `/results/${id}/read`,
    { version },
    { validateStatus: (status) => [204, 404].includes(status) },
  );

/** A download may take as long as it needs. It is given up only when nothing arrives for a while. */
export async function downloadAttachment({ path, size }, onProgress) {
  const stall = new AbortController();
  let timer;
  function expectMore() {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), REQUEST_TIMEOUT);
  }
  function onDownloadProgress({ loaded }) {
    expectMore();
    onProgress?.(loaded / size);
  }

  expectMore();
  const request = {
    responseType: 'arraybuffer',
    timeout: 0,
    signal: stall.signal,
    onDownloadProgress,
  };
  const bytes = new Uint8Array(await client.get(path, request).finally(() => clearTimeout(timer)));
  if (bytes.length !== size) throw new Error('The download was cut short');
  return bytes;
}
