import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { queryClient } from '@/services/api/queryClient';
import type { PermissionStatus } from '@/services/device/permissions';

const PERMISSION_QUERY_KEY = ['device', 'notificationPermission'];

type NotificationPermission = {
  /** Undefined until the system has answered. */
  permission: PermissionStatus | undefined;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => Promise<void>;
};

/** The permission is read again whenever the app returns from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useDeviceServices();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persistLimit: 0 },
  });

  async function requestPermission(): Promise<void> {
    if ((await notifications.getPermission()) !== 'undetermined') return;
    await notifications.requestPermission();
    // A refetch also cancels a read that started before the user answered.
    await queryClient.refetchQueries({ queryKey: PERMISSION_QUERY_KEY });
  }

  return { permission, requestPermission };
}
