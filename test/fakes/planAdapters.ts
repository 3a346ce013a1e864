export function createFakeCalendar() {
  return {};
}

export function createFakeReminders() {
  return {};
}
