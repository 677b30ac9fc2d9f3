import type { DeviceServices } from '@/services/device/deviceServices';

import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserLiveStatus } from './browserLiveStatus';
import { browserLocation } from './browserLocation';
import { browserNotifications } from './browserNotifications';
import { browserPhotos } from './browserPhotos';
import { BrowserSafeAreaProvider } from './BrowserSafeAreaProvider';
import { browserSecureStorage } from './browserSecureStorage';
import { browserSharing } from './browserSharing';
import { LeafletMapView } from './LeafletMapView';

export const browserServices: DeviceServices = {
  connectivity: browserConnectivity,
  DateTimePicker: BrowserDateTimePicker,
  // The browser's map saves no tiles.
  deleteMapTiles: async () => {},
  liveStatus: browserLiveStatus,
  location: browserLocation,
  MapView: LeafletMapView,
  notifications: browserNotifications,
  photos: browserPhotos,
  SafeAreaProvider: BrowserSafeAreaProvider,
  secureStorage: browserSecureStorage,
  sharing: browserSharing,
};
