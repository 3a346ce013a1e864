import type { Calendar } from '@/services/calendar';
import type { Reminders } from '@/services/reminders';

/** A browser has no event form and no local notifications, so these log what a phone would do. */
export const previewCalendar: Calendar = {
  openEventForm: async (event) => console.info('Calendar event', event),
};

export const previewReminders: Reminders = {
  replaceReminders: async (reminders) => console.info('Reminders', reminders),
  subscribeToPresses: () => () => undefined,
};
