import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { PermissionStatus } from '@/services/device/permissions';
import type { Coordinate } from '@/utils/mercator';

type UserLocation = {
  /** Undefined until the permission has been read. */
  permission: PermissionStatus | undefined;
  isDenied: boolean;
  /** True until the first position, or its absence, is known. */
  isLoading: boolean;
  coordinate: Coordinate | null;
  /** Asks for permission if needed, and resolves to a fresh position or null. */
  requestCoordinate: () => Promise<Coordinate | null>;
};

// Both are read again when the app returns to the foreground, and neither is written to disk.
const queryOptions = { staleTime: 0, networkMode: 'always', meta: { persistLimit: 0 } } as const;
const permissionKey = ['device', 'locationPermission'];

/** The device's position, shared by every screen. Reading it never shows a permission prompt. */
export function useUserLocation(): UserLocation {
  const { location } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    ...queryOptions,
    queryKey: permissionKey,
    queryFn: () => location.getPermission(),
  });
  const isGranted = permission === 'granted';
  const coordinateQuery = useQuery({
    ...queryOptions,
    queryKey: ['device', 'coordinate'],
    queryFn: () => location.getCurrentCoordinate(),
    enabled: isGranted,
  });

  async function requestCoordinate(): Promise<Coordinate | null> {
    const currentPermission = isGranted ? permission : await location.requestPermission();
    queryClient.setQueryData(permissionKey, currentPermission);
    if (currentPermission !== 'granted') return null;
    const { data } = await coordinateQuery.refetch({ cancelRefetch: false });
    return data ?? null;
  }

  return {
    permission,
    isDenied: permission === 'denied',
    isLoading: permission === undefined || coordinateQuery.isLoading,
    coordinate: (isGranted && coordinateQuery.data) || null,
    requestCoordinate,
  };
}
