import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { cachePersister } from '@/services/api/cachePersistence';
import { CACHE_MAX_AGE_MS, queryClient } from '@/services/api/queryClient';

import { useDeviceServices } from './DeviceServicesProvider';

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { connectivity } = useDeviceServices();

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  }, [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister: cachePersister,
        maxAge: CACHE_MAX_AGE_MS,
        // Another release may expect other response shapes.
        buster: Constants.expoConfig?.version,
        dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
