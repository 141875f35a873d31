import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, NotificationPermission, Notifications } from './notifications';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that fires while the app is open is discarded.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows its permission prompt only after the app has created a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function scheduleNotification({
  id,
  fireAt,
  title,
  body,
  url,
}: LocalNotification): Promise<string> {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date(fireAt),
      channelId: CHANNEL_ID,
    },
  });
}

export const phoneNotifications: Notifications = {
  getPermission: async () => toPermission(await getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async setSchedule(notifications) {
    await createChannel();
    await cancelAllScheduledNotificationsAsync();
    await Promise.all(notifications.map(scheduleNotification));
  },

  async clear() {
    clearLastNotificationResponse();
    await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
  },

  subscribeToTaps(onTap) {
    const handleResponse = (response: NotificationResponse | null): void => {
      const url = response?.notification.request.content.data?.url;
      if (typeof url !== 'string') return;
      // The system keeps the response, and would deliver it to the next subscriber again.
      clearLastNotificationResponse();
      onTap(url);
    };
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
