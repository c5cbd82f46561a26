import { homeQuery } from '../services/home';
import { notificationsQuery } from '../services/notifications';
import { profileQuery } from '../services/profile';
import { pastVisitsQuery, upcomingVisitsQuery } from '../services/visits';
import { watchesQuery } from '../services/watches';

// A kept query that is named here is on the phone even if its screen was never opened.
const SYNCED = [
  homeQuery,
  profileQuery,
  upcomingVisitsQuery,
  pastVisitsQuery,
  watchesQuery,
  notificationsQuery,
];

/** Brings the phone's copy up to date. If it fails, screens keep what they have and the next one retries. */
export async function sync({ queryClient, settings }) {
  const refresh = (query) =>
    queryClient[query.getNextPageParam ? 'fetchInfiniteQuery' : 'fetchQuery']({
      ...query,
      staleTime: 0,
    });

  await Promise.all(SYNCED.map(refresh));
  await settings.set({ syncedAt: Date.now() });
}
