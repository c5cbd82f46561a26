import { markResultRead, resultQuery, SAVED_RESULTS } from '../services/results';
import { entryNameOf } from './keptQueries';
import { fileNameOf, resultIdOfFile } from './savedFiles';

const RECENT_COUNT = 20;
// Android gives an app 6 MB of this storage in all, and prescriptions come first.
const MAX_SAVED_LENGTH = 2_000_000;

/** Tells the server of the results that were read with no signal. */
export async function sendReads({ settings }) {
  for (const [id, version] of Object.entries(settings.get().unsentReads)) {
    await markResultRead(id, version);
    const { [id]: latest, ...unsentReads } = settings.get().unsentReads;
    if (latest === version) await settings.set({ unsentReads });
  }
}

const idOfEntry = (name) => name.split('/')[1];

async function drop({ vault, queryClient }, name) {
  queryClient.removeQueries({ queryKey: name.split('/'), type: 'inactive' });
  await vault.remove(name);
}

/** Drops what was withdrawn or corrected, and saves the recent results and those opened before. */
export async function saveResults(session, summaries) {
  const { vault, savedFiles, queryClient } = session;
  const listed = new Set(summaries.map(({ id }) => id));
  const currentNameOf = (id) => entryNameOf(resultQuery(id, summaries).queryKey);

  await savedFiles.removeWhere((name) => !listed.has(resultIdOfFile(name)));
  const lengths = await vault.lengthsUnder(`${SAVED_RESULTS}/`);
  for (const name of lengths.keys())
    if (name !== currentNameOf(idOfEntry(name))) await drop(session, name);

  const opened = new Set([...lengths.keys()].map(idOfEntry));
  const mostWantedFirst = new Set([
    ...[...listed].slice(0, RECENT_COUNT),
    ...(await savedFiles.names()).map(resultIdOfFile),
    ...[...listed].filter((id) => opened.has(id)),
  ]);

  async function save(id) {
    const result = await queryClient.fetchQuery(resultQuery(id, summaries));
    const current = result.attachments.map((attachment) => fileNameOf(id, attachment));
    await savedFiles.removeWhere((name) => resultIdOfFile(name) === id && !current.includes(name));
    return JSON.stringify(result).length;
  }

  let total = 0;
  for (const id of mostWantedFirst) {
    const name = currentNameOf(id);
    if (total > MAX_SAVED_LENGTH) await drop(session, name);
    else total += lengths.get(name) ?? (await save(id));
  }
}
