import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the system's event form, prefilled. Rejects if the calendar is not accessible. */
  openEventForm(event: CalendarEvent): Promise<void>;
}

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const nativeCalendar: Calendar = {
  async openEventForm(event) {
    if (
      Platform.OS === 'ios' &&
      parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
    ) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync(event);
  },
};
