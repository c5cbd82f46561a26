import { useNotifications, useOpenNotification } from '../../hooks/useNotifications';
import { useWatches } from '../../hooks/useWatches';
import { nameOfType } from '../../utils/consultationTypes';
import { groupBy } from '../../utils/groupBy';
import { RowCard } from '../common';

/** News that cannot wait under the bell, until it is opened: a freed slot, or the clinic's change of a visit. */
export function Alerts() {
  const { data: watches = [] } = useWatches();
  const { data: notifications = [] } = useNotifications();
  const open = useOpenNotification();

  const urgent = notifications.filter(({ type }) => type === 'slot' || type === 'appointment');
  return groupBy(urgent, ({ targetId }) => targetId).map(([targetId, [latest]]) => {
    const watch = watches.find(({ id }) => id === targetId);
    if (latest.readAt || (latest.type === 'slot' && !watch)) return null;

    const look = watch
      ? { icon: 'flash', tone: 'good', detail: `${nameOfType(watch.type)}: ${latest.body}` }
      : { icon: 'alert', tone: 'warning', detail: latest.body };
    return (
      <RowCard
        key={targetId}
        isOutlined
        title={latest.title}
        {...look}
        onPress={() => open(latest)}
      />
    );
  });
}
