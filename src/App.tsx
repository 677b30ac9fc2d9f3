import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';

import { fontAssets } from '@/constants';
import { AppNavigator } from '@/navigation/AppNavigator';
import { RootProviders } from '@/providers/RootProviders';
import type { DeviceServices } from '@/services/device/deviceServices';
import { restoreAppState } from '@/services/restoreAppState';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: DeviceServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    // If storage cannot be read, the app opens on the sign-in screen.
    void restoreAppState(services.secureStorage).finally(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RootProviders services={services}>
      <StatusBar style="dark" />
      <AppNavigator />
    </RootProviders>
  );
}
