import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Matcha with Amara',
  location: 'Hoshino Coffee',
  notes: '',
  startDate: new Date('2027-01-16T06:00:00Z'),
  endDate: new Date('2027-01-16T07:00:00Z'),
};

test('the event form opens without a permission prompt on a current system', async () => {
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.select({ ios: '17.0', android: 35 }));

  await nativeCalendar.openEventForm(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('of the older systems, only iOS asks for permission', async () => {
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.select({ ios: '16.4', android: 24 }));

  await nativeCalendar.openEventForm(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});
