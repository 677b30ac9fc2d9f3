import type { NotificationService } from '@/services/device/notifications';
import type { PermissionStatus } from '@/services/device/permissions';

/** An undetermined permission is granted when requested. */
export function createFakeNotifications(
  initialPermission: PermissionStatus = 'granted',
): jest.MockedObject<NotificationService> {
  let permission = initialPermission;
  return jest.mocked<NotificationService>({
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    configure: jest.fn(async () => {}),
    getPushToken: jest.fn(async () => ({ token: 'test-push-token', platform: 'ios' as const })),
    subscribeToArrivals: jest.fn(() => () => {}),
    subscribeToTaps: jest.fn(() => () => {}),
    dismissAll: jest.fn(async () => {}),
    replaceReminders: jest.fn(async () => {}),
  });
}
