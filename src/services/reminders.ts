import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface Reminder {
  id: string;
  matchId: string;
  title: string;
  body: string;
  date: Date;
}

export interface Reminders {
  /**
   * Withdraws the reminders that are not listed, and schedules the listed ones that lie ahead.
   * Asks for permission only if there is one to schedule.
   */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(onPress: (matchId: string) => void): () => void;
}

const ANDROID_CHANNEL_ID = 'plan-reminders';
const ANDROID_12_API_LEVEL = 31;

/** Without the exact-alarm permission, Android 12 and later deliver up to an hour after `date`. */
export function hasInexactAlarms(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

let lastReplacement = Promise.resolve();

// Without a handler, a reminder that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const nativeReminders: Reminders = {
  replaceReminders(reminders) {
    // A call that waits at the permission prompt must not overwrite a later one.
    const replace = (): Promise<void> => replaceNotifications(reminders);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  },

  subscribeToPresses(onPress) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const matchId = response?.notification.request.content.data?.matchId;
      if (typeof matchId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      onPress(matchId);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function replaceNotifications(reminders: Reminder[]): Promise<void> {
  // An inexact alarm can still be pending after its `date`, and could not be scheduled again.
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!reminders.some(({ id }) => id === identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (!reminders.some(isInFuture)) return;

  // Android 13 shows its permission prompt only once a channel exists. iOS ignores this call.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Plan reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) return;

  for (const { id, matchId, title, body, date } of reminders.filter(isInFuture)) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { matchId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

function isInFuture({ date }: Reminder): boolean {
  return date.getTime() > Date.now();
}
