import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceServices } from '@/services/device/deviceServices';
import type { LocationService } from '@/services/device/location';
import type { PermissionStatus } from '@/services/device/permissions';
import type { SecureStorage } from '@/services/device/secureStorage';

import { createFakeLiveStatus } from './fakeLiveStatus';
import { FakeMapView } from './FakeMapView';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePhotos } from './fakePhotos';

export const SEONGSU = { lat: 37.5446, lon: 127.0559 };

export function createFakeSecureStorage(initialItems: Record<string, string> = {}): SecureStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

export function createFakeLocation(permission: PermissionStatus = 'granted'): LocationService {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    getCurrentCoordinate: jest.fn(async () => (permission === 'granted' ? SEONGSU : null)),
  };
}

export function createFakeDeviceServices(): DeviceServices {
  return {
    connectivity: { subscribe: () => () => {} },
    // Pick a value with fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date).
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    deleteMapTiles: jest.fn(async () => {}),
    liveStatus: createFakeLiveStatus(),
    location: createFakeLocation(),
    MapView: FakeMapView,
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
    SafeAreaProvider,
    secureStorage: createFakeSecureStorage(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      deleteDownloads: jest.fn(async () => {}),
    },
  };
}
