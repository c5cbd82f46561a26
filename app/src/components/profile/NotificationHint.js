import { Linking } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/usePhoneNotifications';
import { useDevice } from '../../hooks/useSession';
import { toastFailure } from '../../utils/toast';
import { Button, Notice } from '../common';

export function NotificationHint() {
  const { notifier } = useDevice();
  const { data: permission = 'granted', refetch } = useNotificationPermission();
  const isDenied = permission === 'denied';
  const allow = useAction({
    mutationFn: async () => (isDenied ? Linking.openSettings() : notifier.askPermission()),
    onSuccess: () => refetch(),
    onError: toastFailure,
  });

  return (
    permission !== 'granted' && (
      <Notice
        icon="notifications-off-outline"
        title="Notifications are off"
        message="News still appears under the bell on Home. For reminders on your lock screen, allow notifications for Arnika in the phone's Settings."
      >
        <Button
          kind="plain"
          label={isDenied ? 'Open Settings' : 'Allow notifications'}
          onPress={allow.run}
        />
      </Notice>
    )
  );
}
