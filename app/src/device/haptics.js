import * as Haptics from 'expo-haptics';

export const haptics = {
  // A phone that cannot vibrate has lost nothing that the screen does not show.
  confirm: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {}),
};
