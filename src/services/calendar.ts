export type Calendar = object;

export const nativeCalendar: Calendar = {};
