import { SECOND } from '@arnika/rules/time';
import { QueryObserver } from '@tanstack/react-query';
import { homeQuery } from '../services/home';
import { sync } from './sync';

const NEWS_INTERVAL = 8 * SECOND;

// What, in a fresh answer, shows that the rest of the phone's copy is behind.
const NEWS_IN = {
  home: (home) => [home.notificationCount, home.newResults, home.nextAppointment?.updatedAt].join(),
  results: (summaries) => summaries.map(({ id, version }) => id + version).join(),
};

/** Syncs now, again whenever the server has news, and after a failure. Returns a function that stops. */
export function keepInSync(session) {
  const { queryClient, connection } = session;
  const lastNews = {};
  let isRunning = false;
  let isBehind = true;

  async function catchUp() {
    if (isRunning || !isBehind) return;
    [isRunning, isBehind] = [true, false];
    const hasSucceeded = await sync(session).catch(() => false);
    isRunning = false;
    if (hasSucceeded) catchUp();
    else isBehind = true;
  }

  function noteAnswer({ action, query }) {
    const [name] = query.queryKey;
    if (action?.type !== 'success' || action.manual || !NEWS_IN[name]) return;

    const news = NEWS_IN[name](query.state.data);
    isBehind ||= news !== (lastNews[name] ?? news);
    lastNews[name] = news;
    catchUp();
  }

  // A weak signal would otherwise take a request's whole timeout to show as offline.
  connection.probe();
  catchUp();
  queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });

  const stops = [
    queryClient.getQueryCache().subscribe(noteAnswer),
    new QueryObserver(queryClient, { ...homeQuery, refetchInterval: NEWS_INTERVAL }).subscribe(
      () => {},
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
