import { useQueryClient } from '@tanstack/react-query';
import { startWatch, stopWatch, watchesQuery } from '../services/watches';
import { toastFailure } from '../utils/toast';
import { useAction } from './useAction';
import { useScreenQuery } from './useScreenQuery';

export const useWatches = () => useScreenQuery(watchesQuery);

function useWatchChange(mutationFn) {
  const queryClient = useQueryClient();
  return useAction({
    mutationFn,
    onError: toastFailure,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: watchesQuery.queryKey }),
  });
}

export const useStartWatch = () => useWatchChange(startWatch);

export const useStopWatch = () => useWatchChange(stopWatch);
