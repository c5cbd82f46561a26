import { useQueryClient } from '@tanstack/react-query';
import { homeQuery } from '../services/home';
import { SLOTS } from '../services/slots';
import { pastVisitsQuery, upcomingVisitsQuery, visitQuery, VISITS } from '../services/visits';
import { watchesQuery } from '../services/watches';
import { isUpcoming } from '../utils/visits';
import { useAction } from './useAction';
import { useNow } from './useNow';
import { useScreenQuery } from './useScreenQuery';

/** With no signal the saved list grows old, so visits that have begun are left out here too. */
export function useUpcomingVisits() {
  const now = useNow();
  const query = useScreenQuery(upcomingVisitsQuery);
  return { ...query, data: query.data?.filter((visit) => isUpcoming(visit, now)) };
}

export const usePastVisits = () => useScreenQuery(pastVisitsQuery);

/** One visit, from whichever of its own query and the two lists heard from the server last. */
export function useVisit(id) {
  const enabled = Boolean(id);
  const own = useScreenQuery({ ...visitQuery(id), enabled });
  const lists = [
    useScreenQuery({ ...upcomingVisitsQuery, enabled }),
    useScreenQuery({ ...pastVisitsQuery, enabled }),
  ];

  const [freshest] = [
    own,
    ...lists.map((list) => ({ ...list, data: list.data?.find((visit) => visit.id === id) })),
  ]
    .filter(({ data }) => data)
    .sort((one, other) => other.dataUpdatedAt - one.dataUpdatedAt);
  return { ...own, data: freshest?.data };
}

export function refreshVisits(queryClient) {
  for (const queryKey of [VISITS, SLOTS, homeQuery.queryKey, watchesQuery.queryKey]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

function rememberVisit(queryClient, visit) {
  queryClient.setQueryData(visitQuery(visit.id).queryKey, visit);
  queryClient.setQueryData(upcomingVisitsQuery.queryKey, (visits) =>
    visits
      ?.filter(({ id }) => id !== visit.id)
      .concat(visit)
      .sort((one, other) => one.slot.startAt.localeCompare(other.slot.startAt)),
  );
}

/** An action that answers with a changed visit, or with the payment that must come first. */
export function useVisitChange({ onSuccess, ...options }) {
  const queryClient = useQueryClient();

  return useAction({
    ...options,
    onSuccess(answer) {
      if (!answer.payment) rememberVisit(queryClient, answer);
      onSuccess(answer);
    },
    // After a failure too, since it may be only the reply that was lost.
    onSettled: () => refreshVisits(queryClient),
  });
}
