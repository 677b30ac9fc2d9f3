import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { DeviceServices } from '@/services/device/deviceServices';

import { DeviceServicesProvider } from './DeviceServicesProvider';
import { QueryProvider } from './QueryProvider';

export function RootProviders({
  services,
  children,
}: PropsWithChildren<{ services: DeviceServices }>): ReactElement {
  return (
    <GestureHandlerRootView>
      <services.SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesProvider services={services}>
            <QueryProvider>{children}</QueryProvider>
          </DeviceServicesProvider>
        </KeyboardProvider>
      </services.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
