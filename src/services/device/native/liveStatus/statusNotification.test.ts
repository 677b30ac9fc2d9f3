import * as Notifications from 'expo-notifications';

import { nativeNotifications } from '../nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationReceivedListener: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const statusNotification = { request: { content: { data: { path: 'log', isSilent: true } } } };

test('posting the live status is not reported as an arrival, which would fetch again', () => {
  const listener = jest.fn();
  nativeNotifications.subscribeToArrivals(listener);

  const [receive] = jest.mocked(Notifications.addNotificationReceivedListener).mock.lastCall!;
  receive(statusNotification as never);

  expect(listener).not.toHaveBeenCalled();
});

test('the live status is listed without a banner or sound while the app is open', async () => {
  await nativeNotifications.configure({} as never);

  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall!;

  expect(await handler?.handleNotification(statusNotification as never)).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});
