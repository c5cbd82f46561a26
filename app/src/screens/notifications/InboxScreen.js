import {
  EmptyState,
  ListPage,
  Loaded,
  NewDot,
  RowCard,
  Screen,
  Text,
} from '../../components/common';
import { useNotifications, useOpenNotification } from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { onPhoneClock } from '../../utils/dates';

const ICONS = {
  appointment: 'calendar-outline',
  payment: 'card-outline',
  result: 'document-text-outline',
  prescription: 'qr-code-outline',
  slot: 'flash-outline',
  general: 'megaphone-outline',
};

export function InboxScreen() {
  const query = useNotifications();
  const open = useOpenNotification();
  const now = useNow();

  const renderRow = (notification) => (
    <RowCard
      icon={ICONS[notification.type]}
      tone={notification.readAt ? 'muted' : 'accent'}
      title={notification.title}
      detail={notification.body}
      trail={!notification.readAt && <NewDot />}
      hasArrow={Boolean(notification.targetId)}
      onPress={() => open(notification)}
    >
      <Text kind="badge" tone="muted">
        {onPhoneClock(notification.createdAt, now)}
      </Text>
    </RowCard>
  );

  return (
    <Screen title="Notifications">
      <Loaded query={query}>
        {(notifications) => (
          <ListPage
            queries={[query]}
            rows={notifications}
            renderRow={renderRow}
            empty={
              <EmptyState
                icon="notifications-outline"
                title="No notifications"
                advice="News of your visits, results and prescriptions will be here."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
