import { useIsOffline } from '../../hooks/useSession';
import { useStartWatch, useStopWatch, useWatches } from '../../hooks/useWatches';
import { dayAndTime } from '../../utils/dates';
import { describeHours, describeWeekdays, isSameSearch } from '../../utils/slotFilters';
import { dotted } from '../../utils/words';
import { Button, RowCard, Text } from '../common';

export function WatchCard({ watch, title, children }) {
  const stop = useStopWatch();
  const filters = dotted(
    describeHours(watch),
    describeWeekdays(watch),
    watch.doctor?.displayName,
    watch.facility?.name,
  );

  return (
    <RowCard
      icon="notifications"
      tone="good"
      title={title ?? (watch.before ? 'Watching for an earlier slot' : 'Watching for a slot')}
      detail={dotted(
        watch.city.name,
        watch.before && `before ${dayAndTime(watch.before, watch.timezone)}`,
      )}
      trail={
        <Button
          kind="plain"
          label="Stop"
          disabled={useIsOffline()}
          isBusy={stop.isPending}
          onPress={() => stop.run(watch.id)}
        />
      }
    >
      {filters ? <Text kind="secondary">{filters}</Text> : null}
      {children}
    </RowCard>
  );
}

/** Offers to watch a search for a slot that starts `before` a time, or shows the watch that does. */
export function WatchOffer({ search, before, covers = (watch) => isSameSearch(watch, search) }) {
  const start = useStartWatch();
  const isOffline = useIsOffline();
  const watch = useWatches().data?.find(covers);

  if (watch) return <WatchCard watch={watch} />;
  return (
    <RowCard
      icon="notifications-outline"
      title={
        before || search.appointmentId
          ? 'Tell me if an earlier slot opens'
          : 'Tell me if a slot opens'
      }
      detail={isOffline ? 'You need a connection for this' : 'In the app and by e-mail'}
      isGreyed={isOffline}
      disabled={isOffline || start.isPending}
      onPress={() => start.run({ ...search, before })}
    />
  );
}
