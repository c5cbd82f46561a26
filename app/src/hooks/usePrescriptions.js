import { isToCollect, standingAt } from '@arnika/rules/prescriptions';
import { useMemo } from 'react';
import { pastPrescriptionsQuery, toCollectQuery } from '../services/prescriptions';
import { useNow } from './useNow';
import { useScreenQuery } from './useScreenQuery';

const soonestToExpire = (one, other) => Date.parse(one.validUntil) - Date.parse(other.validUntil);

/** `data` is what can still be collected, most urgent first. `lapsed` has expired since the last sync. */
export function useToCollect() {
  const now = useNow();
  const query = useScreenQuery(toCollectQuery);

  const split = useMemo(() => {
    const standing = query.data?.map(standingAt(now));
    return {
      data: standing?.filter(isToCollect).sort(soonestToExpire),
      lapsed: standing?.filter((prescription) => !isToCollect(prescription)) ?? [],
    };
  }, [query.data, now]);
  return { ...query, ...split };
}

export function usePastPrescriptions({ enabled = true } = {}) {
  const now = useNow();
  const { lapsed } = useToCollect();
  const query = useScreenQuery({ ...pastPrescriptionsQuery, enabled });

  const data = useMemo(
    () => query.data && [...lapsed, ...query.data.map(standingAt(now))],
    [lapsed, query.data, now],
  );
  return { ...query, data };
}

/** One prescription. It comes from the lists, so it can never disagree with them. */
export function usePrescription(id) {
  const findIn = ({ data }) => data?.find((prescription) => prescription.id === id);
  const toCollect = useToCollect();
  const isPast = !toCollect.isPending && !findIn(toCollect);
  const past = usePastPrescriptions({ enabled: isPast });

  const source = isPast ? past : toCollect;
  const isGone =
    isPast && past.isSuccess && !past.isFetching && !toCollect.isFetching && !findIn(past);
  const refetch = () => Promise.all([toCollect.refetch(), past.refetch()]);
  return {
    data: findIn(source),
    error: isGone ? (toCollect.error ?? { code: 'not_found' }) : source.error,
    refetch,
  };
}
