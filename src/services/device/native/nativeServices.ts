import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceServices } from '../deviceServices';
import { nativeLiveStatus } from './liveStatus/nativeLiveStatus';
import { NativeMapView } from '../map/NativeMapView';
import { tileCache } from '../map/tileCache';
import { nativeConnectivity } from './nativeConnectivity';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeLocation } from './nativeLocation';
import { nativeNotifications } from './nativeNotifications';
import { nativePhotos } from './nativePhotos';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSharing } from './nativeSharing';

export const nativeServices: DeviceServices = {
  connectivity: nativeConnectivity,
  DateTimePicker: NativeDateTimePicker,
  deleteMapTiles: async () => tileCache.deleteTiles(),
  liveStatus: nativeLiveStatus,
  location: nativeLocation,
  MapView: NativeMapView,
  notifications: nativeNotifications,
  photos: nativePhotos,
  SafeAreaProvider,
  secureStorage: nativeSecureStorage,
  sharing: nativeSharing,
};
