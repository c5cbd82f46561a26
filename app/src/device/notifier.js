import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'arnika';

// Android shows nothing, and asks for no permission, until a channel exists.
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders and news',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function stateOf({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Notifications that the phone shows by itself. No push service is involved. */
export const notifier = {
  permission: async () => stateOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await ensureChannel();
    return stateOf(await Notifications.requestPermissionsAsync());
  },

  /** Shows `{title, body, data}` at the time `at`, or now. */
  async show({ at, ...content }) {
    await ensureChannel();
    const timing = at && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at };
    await Notifications.scheduleNotificationAsync({
      content,
      trigger: { ...timing, channelId: CHANNEL },
    });
  },

  cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),
  dismissShown: () => Notifications.dismissAllNotificationsAsync(),

  /** Reports the `data` of a tapped notification, also of one tapped while the app was closed or locked. */
  onOpen(handle) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    function report(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handle(response.notification.request.content.data);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
