import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { registerSessionCleanup } from '@/features/auth/sessionCleanup';
import { registerWidgetTasks } from '@/features/liveStatus/backgroundTasks';
import type { DeviceServices } from '@/services/device/deviceServices';

import { DemoLogins } from './DemoLogins';

// Each set of services is loaded lazily, because its imports throw on the other's platform.
/* eslint-disable @typescript-eslint/no-require-imports */
const services: DeviceServices =
  Platform.OS === 'web'
    ? require('./standIns/browserServices').browserServices
    : require('@/services/device/native/nativeServices').nativeServices;
/* eslint-enable @typescript-eslint/no-require-imports */

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <DemoLogins secureStorage={services.secureStorage} />
    </>
  );
}

registerSessionCleanup(services);
registerWidgetTasks(services);
registerRootComponent(DevApp);
