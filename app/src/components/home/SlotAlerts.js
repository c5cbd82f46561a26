import { useNotifications, useOpenNotification } from '../../hooks/useNotifications';
import { useWatches } from '../../hooks/useWatches';
import { nameOfType } from '../../utils/consultationTypes';
import { RowCard } from '../common';

/** Each watch's latest news, until it is opened. */
export function SlotAlerts() {
  const { data: watches = [] } = useWatches();
  const { data: notifications = [] } = useNotifications();
  const open = useOpenNotification();

  return watches.map((watch) => {
    const alert = notifications.find(({ targetId }) => targetId === watch.id);
    if (!alert || alert.readAt) return null;
    return (
      <RowCard
        key={watch.id}
        isOutlined
        icon="flash"
        tone="good"
        title={alert.title}
        detail={`${nameOfType(watch.type)}: ${alert.body}`}
        onPress={() => open(alert)}
      />
    );
  });
}
