import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { MAX_REMINDER_COUNT, type Reminder } from '../notifications';
import { nativeNotifications } from './nativeNotifications';

jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(Notifications);
const CHANNEL_NAMES = {
  lost_dog_alerts: 'Lost dogs',
  lost_report_updates: 'My reports',
  comments: 'Comments',
  shop: 'Shop',
  moderation: 'Decisions',
  reminders: 'Reminders',
};

function buildNotification(data: Record<string, unknown>): Notifications.Notification {
  return { request: { content: { data } } } as Notifications.Notification;
}

function buildResponse(path: string): Notifications.NotificationResponse {
  return { notification: buildNotification({ path }), actionIdentifier: 'default' };
}

function buildReminder(hourOffset: number): Reminder {
  const scheduledAt = new Date(Date.now() + hourOffset * 3_600_000);
  return { id: String(hourOffset), title: 'Title', body: 'Body', path: 'log', scheduledAt };
}

/** Returns the live list of the identifiers that the system has scheduled. */
function trackScheduledIds(): unknown[] {
  const scheduledIds: unknown[] = [];
  expoNotifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledIds.length = 0;
  });
  expoNotifications.scheduleNotificationAsync.mockImplementation(async ({ identifier = '' }) => {
    scheduledIds.push(identifier);
    return identifier;
  });
  return scheduledIds;
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedStatus) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await nativeNotifications.getPermission()).toBe(expectedStatus);
});

test.each([
  ['development', 'sandbox'],
  [null, 'production'],
] as const)(
  'reports the token of a build with the APNs entitlement %s',
  async (entitlement, environment) => {
    jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue(entitlement);

    expect(await nativeNotifications.getPushToken()).toEqual(
      Platform.OS === 'ios'
        ? { token: 'device-token', platform: 'ios', environment }
        : { token: 'device-token', platform: 'android' },
    );
  },
);

test('creates a channel per group on Android only', async () => {
  await nativeNotifications.configure(CHANNEL_NAMES);

  const channelIds = expoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? Object.keys(CHANNEL_NAMES) : []);
});

test.each([
  [{ path: 'log' }, true],
  [{}, false],
])('in the foreground, data %j shows a banner: %s', async (data, shouldShowBanner) => {
  await nativeNotifications.configure(CHANNEL_NAMES);
  const handler = expoNotifications.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(buildNotification(data))).toMatchObject({
    shouldShowBanner,
  });
});

test('reports and clears the tap that launched the app', () => {
  expoNotifications.getLastNotificationResponse.mockReturnValue(buildResponse('posts/1'));
  const listener = jest.fn();

  nativeNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('posts/1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  nativeNotifications.subscribeToTaps(listener);

  expoNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    buildResponse('log'),
  );

  expect(listener).toHaveBeenCalledWith('log');
});

test('schedules only the earliest upcoming reminders', async () => {
  const scheduledIds = trackScheduledIds();
  const hourOffsets = Array.from({ length: 70 }, (_, index) => 68 - index);

  await nativeNotifications.replaceReminders(hourOffsets.map(buildReminder));

  expect(scheduledIds).toEqual(
    Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => String(index + 1)),
  );
});

test('keeps only the later of two overlapping replacements', async () => {
  const scheduledIds = trackScheduledIds();

  await Promise.all([
    nativeNotifications.replaceReminders([buildReminder(1), buildReminder(2)]),
    nativeNotifications.replaceReminders([buildReminder(3)]),
  ]);

  expect(scheduledIds).toEqual(['3']);
});

test('dismisses the delivered notifications', async () => {
  await nativeNotifications.dismissAll();

  expect(expoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
