import { openSettings } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { ReminderTrigger } from '@/domain/reminders';
import type { Notifications } from '@/services/notifications';

const CHANNEL_ID = 'reminders';

const runExclusively = pLimit(1);

/** On Android `granted` stays true when the app's notifications are switched off, so this reads `status`. */
function isGranted({ status }: ExpoNotifications.NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = ExpoNotifications.AndroidImportance.DEFAULT;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

/** A calendar trigger follows a change of time zone while the app is closed. Only iOS has one. */
function createTriggerInput({
  date,
  time,
  firesAt,
}: ReminderTrigger): ExpoNotifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (Platform.OS !== 'ios') return { type: DATE, date: firesAt, channelId: CHANNEL_ID };
  const [year, month, day] = date.split('-').map(Number);
  return { type: CALENDAR, year, month, day, ...time, repeats: false };
}

/** Sets no notification handler, so a reminder is not shown while the app is in the foreground. */
export const expoNotifications: Notifications = {
  hasPermission: async () => isGranted(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android 13 shows no prompt until a channel exists.
    await saveChannel(channelName);
    return isGranted(await ExpoNotifications.requestPermissionsAsync());
  },

  openPermissionSettings: openSettings,

  scheduleReminders: (triggers, { title, body, channelName }) =>
    runExclusively(async () => {
      await saveChannel(channelName);
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      for (const trigger of triggers) {
        await ExpoNotifications.scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: createTriggerInput(trigger),
        });
      }
    }),

  clearReminders: () =>
    runExclusively(async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    }),

  subscribeToTaps(listener) {
    function handleTap(): void {
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleTap);
    if (ExpoNotifications.getLastNotificationResponse()) handleTap();
    return () => subscription.remove();
  },
};
