export function createFakeCalendar() {
  return { openEventForm: jest.fn(async () => undefined) };
}

export function createFakeReminders() {
  return {
    replaceReminders: jest.fn(async () => undefined),
    subscribeToPresses: jest.fn(() => () => undefined),
  };
}
