import * as Notifications from 'expo-notifications';

import { nativeReminders } from './reminders';

const REMINDER = {
  matchId: 'match-amara',
  title: 'Matcha with Amara in an hour',
  body: '15:00 at Hoshino Coffee',
  date: new Date('2027-01-16T05:00:00Z'),
};
const RESPONSE = { notification: { request: { content: { data: { matchId: 'match-amara' } } } } };

test('a reminder is scheduled for its date', async () => {
  await nativeReminders.replaceReminders([REMINDER]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ title: REMINDER.title, data: { matchId: 'match-amara' } }),
    trigger: { type: 'date', date: REMINDER.date, channelId: 'plan-reminders' },
  });
});

test('withdrawing every reminder does not ask for permission', async () => {
  await nativeReminders.replaceReminders([]);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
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
  const cancelOrder =
    Notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder.at(-1);
  expect(cancelOrder).toBeGreaterThan(scheduleOrder);
});

test('a failed replacement does not block the next', async () => {
  Notifications.cancelAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('Failed'));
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
