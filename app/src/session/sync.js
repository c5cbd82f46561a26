import { homeQuery } from '../services/home';
import { notificationsQuery } from '../services/notifications';
import { pastPrescriptionsQuery, toCollectQuery } from '../services/prescriptions';
import { profileQuery } from '../services/profile';
import { resultsQuery } from '../services/results';
import { pastVisitsQuery, upcomingVisitsQuery } from '../services/visits';
import { watchesQuery } from '../services/watches';
import { saveResults, sendReads } from './syncResults';

// A kept query that is named here is on the phone even if its screen was never opened.
const SMALL_QUERIES = [
  toCollectQuery,
  homeQuery,
  profileQuery,
  upcomingVisitsQuery,
  pastVisitsQuery,
  watchesQuery,
  notificationsQuery,
];

/**
 * Brings the phone's copy up to date, and returns whether all of it is. A part that the server fails
 * holds up no other. Losing the signal or the session throws.
 */
export async function sync(session) {
  const { queryClient, settings } = session;
  const startedAt = Date.now();
  let isComplete = true;

  function noteFailure(error) {
    if (!error.status) throw error;
    isComplete = false;
  }
  const refresh = (query) =>
    queryClient[query.getNextPageParam ? 'fetchInfiniteQuery' : 'fetchQuery']({
      ...query,
      staleTime: 0,
    }).catch(noteFailure);

  await sendReads(session).catch(noteFailure);
  await Promise.all(SMALL_QUERIES.map(refresh));
  // The long lists come second: with no signal, nothing is gained by decrypting them.
  const [summaries] = await Promise.all([resultsQuery, pastPrescriptionsQuery].map(refresh));
  if (summaries) await saveResults(session, summaries);

  if (isComplete && settings.get().patientId) await settings.set({ syncedAt: startedAt });
  return isComplete;
}
