import * as Notifications from 'expo-notifications';

import { nativeReminders } from './reminders';

const REMINDER = {
  id: 'plan-1',
  matchId: 'match-amara',
  title: 'Matcha with Amara at 15:00',
  body: 'Hoshino Coffee',
  date: new Date('2027-01-16T05:00:00Z'),
};
const PAST_REMINDER = { ...REMINDER, date: new Date('2027-01-11T02:50:00Z') };
const RESPONSE = { notification: { request: { content: { data: { matchId: 'match-amara' } } } } };

test('a reminder is scheduled for its date', async () => {
  await nativeReminders.replaceReminders([REMINDER]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'plan-1',
    content: expect.objectContaining({ title: REMINDER.title, data: { matchId: 'match-amara' } }),
    trigger: { type: 'date', date: REMINDER.date, channelId: 'plan-reminders' },
  });
});

test('a reminder that is no longer listed is withdrawn', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'plan-2' }]);

  await nativeReminders.replaceReminders([REMINDER]);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('plan-2');
});

test('a listed reminder that the system has not delivered yet stays pending', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'plan-1' }]);

  await nativeReminders.replaceReminders([PAST_REMINDER]);

  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('a reminder whose date has passed is not scheduled', async () => {
  await nativeReminders.replaceReminders([PAST_REMINDER, { ...REMINDER, id: 'plan-2' }]);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [expect.objectContaining({ identifier: 'plan-2' })],
  ]);
});

test('permission is not requested with nothing to schedule', async () => {
  await nativeReminders.replaceReminders([PAST_REMINDER]);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('nothing is scheduled if permission is denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await nativeReminders.replaceReminders([REMINDER]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a withdrawal during the permission prompt takes effect last', async () => {
  await Promise.all([
    nativeReminders.replaceReminders([REMINDER]),
    nativeReminders.replaceReminders([]),
  ]);

  const [scheduleOrder] = Notifications.scheduleNotificationAsync.mock.invocationCallOrder;
  const withdrawalOrder =
    Notifications.getAllScheduledNotificationsAsync.mock.invocationCallOrder.at(-1);
  expect(withdrawalOrder).toBeGreaterThan(scheduleOrder);
});

test('a failed replacement does not block the next', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('Failed'));
  await nativeReminders.replaceReminders([]).catch(() => undefined);

  await nativeReminders.replaceReminders([REMINDER]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('the press that launched the app is reported and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const onPress = jest.fn();

  nativeReminders.subscribeToPresses(onPress);

  expect(onPress).toHaveBeenCalledWith('match-amara');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a press while the app is running is reported', () => {
  const onPress = jest.fn();
  nativeReminders.subscribeToPresses(onPress);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(onPress).toHaveBeenCalledWith('match-amara');
});
