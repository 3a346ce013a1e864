export type Reminders = object;

export const nativeReminders: Reminders = {};
