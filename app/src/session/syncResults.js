import { markResultRead, resultQuery, SAVED_RESULTS } from '../services/results';
import { entryNameOf } from './keptQueries';
import { fileNameOf, resultIdOfFile } from './savedFiles';

const RECENT_COUNT = 20;
// Android gives an app 6 MB of this storage in all, and prescriptions come first.
const MAX_SAVED_LENGTH = 2_000_000;
// For each saved result, the state of its series when it was fetched.
const SERIES_SEEN = 'series-seen';

/** Tells the server of the results that were read with no signal. */
export async function sendReads({ settings }) {
  for (const [id, version] of Object.entries(settings.get().unsentReads)) {
    await markResultRead(id, version);
    const { [id]: latest, ...unsentReads } = settings.get().unsentReads;
    if (latest === version) await settings.set({ unsentReads });
  }
}

const idOfEntry = (name) => name.split('/')[1];

/** Changes when an exam joins or leaves the result's series, or is corrected. */
function seriesChecksumOf(id, summaries) {
  const { series } = summaries.find((result) => result.id === id);
  return summaries
    .filter((exam) => series && exam.series === series)
    .reduce((sum, exam) => sum + parseInt(exam.id.slice(-8), 16) + exam.version, 0);
}

async function drop({ vault, queryClient }, name) {
  queryClient.removeQueries({ queryKey: name.split('/'), type: 'inactive' });
  await vault.remove(name);
}

async function save({ queryClient, savedFiles }, query) {
  const result = await queryClient.fetchQuery({ ...query, staleTime: 0 });
  const current = result.attachments.map((attachment) => fileNameOf(result.id, attachment));
  await savedFiles.removeWhere(
    (name) => resultIdOfFile(name) === result.id && !current.includes(name),
  );
  return JSON.stringify(result).length;
}

/** Drops what was withdrawn or corrected, and saves the recent results and those opened before. */
export async function saveResults(session, summaries) {
  const { vault, savedFiles } = session;
  const listed = new Set(summaries.map(({ id }) => id));
  const currentNameOf = (id) => entryNameOf(resultQuery(id, summaries).queryKey);

  await savedFiles.removeWhere((name) => !listed.has(resultIdOfFile(name)));
  const lengths = await vault.lengthsUnder(`${SAVED_RESULTS}/`);
  for (const name of lengths.keys()) {
    if (name !== currentNameOf(idOfEntry(name))) await drop(session, name);
  }

  const seenBefore = (await vault.read(SERIES_SEEN)) ?? {};
  const opened = new Set([...Object.keys(seenBefore), ...[...lengths.keys()].map(idOfEntry)]);
  const mostWantedFirst = new Set([
    ...[...listed].slice(0, RECENT_COUNT),
    ...(await savedFiles.names()).map(resultIdOfFile).filter((id) => listed.has(id)),
    ...[...listed].filter((id) => opened.has(id)),
  ]);

  const seen = {};
  let total = 0;
  for (const id of mostWantedFirst) {
    const name = currentNameOf(id);
    if (total > MAX_SAVED_LENGTH) {
      await drop(session, name);
      continue;
    }
    seen[id] = seriesChecksumOf(id, summaries);
    const isCurrent = lengths.has(name) && seen[id] === seenBefore[id];
    total += isCurrent ? lengths.get(name) : await save(session, resultQuery(id, summaries));
  }
  await vault.write(SERIES_SEEN, seen);
}
