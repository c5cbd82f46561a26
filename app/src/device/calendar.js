import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export const calendar = {
  /** Opens the system's own form for a new event. Returns false if the patient forbids that. */
  async addEvent(event) {
    // Only before iOS 17 does that form need access to the calendar.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
      const { granted } = await Calendar.requestCalendarPermissionsAsync();
      if (!granted) return false;
    }
    await Calendar.createEventInCalendarAsync(event);
    return true;
  },
};
