import * as Notifications from 'expo-notifications';

export interface Reminder {
  matchId: string;
  title: string;
  body: string;
  date: Date;
}

export interface Reminders {
  /** Withdraws every earlier reminder. Asks for permission only if `reminders` is not empty. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(onPress: (matchId: string) => void): () => void;
}

const ANDROID_CHANNEL_ID = 'plan-reminders';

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
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;

  // Android 13 shows its permission prompt only once a channel exists. iOS ignores this call.
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Plan reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) return;

  for (const { matchId, title, body, date } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { matchId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}
