import type { ComponentType, PropsWithChildren } from 'react';

import type { ConnectivityService } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { LiveStatusService } from './liveStatus/liveStatusService';
import type { LocationService } from './location';
import type { MapViewProps } from './map/mapView';
import type { NotificationService } from './notifications';
import type { PhotoService } from './photos';
import type { SecureStorage } from './secureStorage';
import type { SharingService } from './sharing';

/** Everything that needs a phone. The entry point chooses the implementations. */
export type DeviceServices = {
  connectivity: ConnectivityService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Deletes the saved map tiles, which reveal the areas viewed. */
  deleteMapTiles: () => Promise<void>;
  liveStatus: LiveStatusService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  notifications: NotificationService;
  photos: PhotoService;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  secureStorage: SecureStorage;
  sharing: SharingService;
};
