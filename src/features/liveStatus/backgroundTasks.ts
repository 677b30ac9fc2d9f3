import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { refreshCareData } from '@/features/careLog/careSnapshot';
import { syncReminders } from '@/features/medications/reminders';
import { getResponseData, httpClient } from '@/services/api/client';
import { persistOptions } from '@/services/api/persistOptions';
import { queryClient } from '@/services/api/queryClient';
import type { DeviceServices } from '@/services/device/deviceServices';
import { restoreAppState } from '@/services/restoreAppState';
import { getSession, subscribeToSession } from '@/services/session/sessionStore';

import { toWeatherData, type WeatherData } from './statusData';
import { loadState } from './storedState';
import { logRedrawFailure, redrawWidgets } from './rendering';

async function fetchWeather(): Promise<WeatherData | null> {
  const { coordinate } = await loadState();
  if (!coordinate) return null;
  const request = httpClient.GET('/forecast', { params: { query: coordinate } });
  return toWeatherData(await getResponseData(request), Date.now());
}

/** No provider persists the cache in a headless task, and the next task may be offline. */
async function fetchCareData(services: DeviceServices): Promise<void> {
  await persistQueryClientRestore({ queryClient, ...persistOptions });
  await refreshCareData(services.photos);
  await Promise.all([
    persistQueryClientSave({ queryClient, ...persistOptions }),
    syncReminders(services.notifications),
  ]);
}

/** Whatever cannot be fetched is drawn from storage, with its age. */
async function fetchAndRedraw(services: DeviceServices): Promise<void> {
  if (!(await restoreAppState(services.secureStorage))) return redrawWidgets(services);
  const [weatherResult] = await Promise.allSettled([fetchWeather(), fetchCareData(services)]);
  const weather = weatherResult.status === 'fulfilled' ? weatherResult.value : null;
  await redrawWidgets(services, { weather });
}

/** Keeps the widgets current without the screens. An entry point calls it as the bundle loads. */
export function registerWidgetTasks(services: DeviceServices): void {
  // Android starts one task for each widget at the same moment.
  let runningRefresh: Promise<void> | undefined;
  services.liveStatus.registerBackgroundTasks({
    async redraw() {
      await restoreAppState(services.secureStorage);
      await redrawWidgets(services);
    },
    refresh() {
      runningRefresh ??= fetchAndRedraw(services).finally(() => (runningRefresh = undefined));
      return runningRefresh;
    },
  });

  function clearIfSignedOut(): void {
    if (!getSession()) redrawWidgets(services).catch(logRedrawFailure);
  }
  subscribeToSession(clearIfSignedOut);
  restoreAppState(services.secureStorage).then(clearIfSignedOut, logRedrawFailure);
}
