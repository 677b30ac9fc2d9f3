import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MAX_REMINDER_COUNT, type NotificationService, type Reminder } from '../notifications';
import type { PermissionStatus } from '../permissions';
import { getApnsEnvironment } from './apnsEnvironment';

/** `status` is not used: Android 13 reports it as denied before the user has been asked. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  const upcomingReminders = reminders
    .filter(({ scheduledAt }) => scheduledAt.getTime() > Date.now())
    .sort((first, second) => first.scheduledAt.getTime() - second.scheduledAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, path, scheduledAt } of upcomingReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: scheduledAt,
        channelId: 'reminders',
      },
    });
  }
}

// Replacements run in sequence, so that an older one cannot add to a newer one's reminders.
let lastReplacement: Promise<unknown> = Promise.resolve();

export const nativeNotifications: NotificationService = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),

  async configure(channelNames) {
    Notifications.setNotificationHandler({
      handleNotification: async ({ request }) => {
        // Silent pushes have no path. The live status has one, and must not interrupt either.
        const { path, isSilent } = request.content.data ?? {};
        const isAlert = typeof path === 'string' && !isSilent;
        return {
          shouldShowBanner: isAlert,
          shouldShowList: true,
          shouldPlaySound: isAlert,
          shouldSetBadge: false,
        };
      },
    });
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    for (const [channelId, name] of Object.entries(channelNames)) {
      await Notifications.setNotificationChannelAsync(channelId, { name, importance });
    }
  },

  async getPushToken() {
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    if (Platform.OS === 'android') return { token, platform: 'android' };
    return { token, platform: 'ios', environment: await getApnsEnvironment() };
  },

  subscribeToArrivals(listener) {
    // The live status is posted after each fetch, so reporting it would cause another fetch.
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      if (!request.content.data?.isSilent) listener();
    });
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const path = notification.request.content.data?.path;
      if (typeof path === 'string') listener(path);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  replaceReminders(reminders) {
    const replacement = lastReplacement.then(() => scheduleReminders(reminders));
    lastReplacement = Promise.allSettled([replacement]);
    return replacement;
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
