import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import {
  readCareSnapshot,
  refreshCareData,
  subscribeToCareData,
} from '@/features/careLog/careSnapshot';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useForecastQuery } from '@/features/weather/hooks/useForecast';
import { useWeatherLocation } from '@/features/weather/hooks/useWeatherLocation';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';

import { toWeatherData } from '../statusData';
import { logRedrawFailure, redrawWidgets } from '../rendering';

const REDRAW_DELAY_MS = 500;

/** Stores the Log's dog and the forecast for the widgets, and redraws when either changes. */
function useSelectionSync(): void {
  const services = useDeviceServices();
  const { language } = useTranslation().i18n;
  const { dogs, logDogs } = useDogSelection();
  const dogId = logDogs.length < dogs.length ? (logDogs[0]?.id ?? null) : null;
  const { coordinate, areaName } = useWeatherLocation();
  const { data: forecast, dataUpdatedAt } = useForecastQuery(coordinate);

  useEffect(() => {
    const weather = forecast && toWeatherData(forecast, dataUpdatedAt);
    const changes = coordinate ? { dogId, coordinate, areaName, weather } : { dogId };
    redrawWidgets(services, changes).catch(logRedrawFailure);
  }, [services, language, dogId, coordinate, areaName, forecast, dataUpdatedAt]);
}

function useCareSync(): void {
  const services = useDeviceServices();

  useEffect(() => {
    const scheduleRedraw = debounce(
      () => void redrawWidgets(services).catch(logRedrawFailure),
      REDRAW_DELAY_MS,
    );
    // The Log polls every few seconds, and a drawing wakes every widget and calls the server.
    let drawnContent: unknown;
    async function redrawIfChanged(): Promise<void> {
      const content = omit(await readCareSnapshot(new Date()), 'updatedAt');
      if (isEqual(content, drawnContent)) return;
      drawnContent = content;
      scheduleRedraw();
    }
    function refreshWidgets(): void {
      scheduleRedraw();
      // Offline, the stored data stays. A success reports itself through the subscription.
      void Promise.allSettled([refreshCareData(services.photos)]);
    }
    const unsubscribeFromCare = subscribeToCareData(
      () => void redrawIfChanged().catch(logRedrawFailure),
    );
    const unsubscribeFromToken = services.liveStatus.subscribeToActivityToken(scheduleRedraw);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') return refreshWidgets();
      // The widgets come into view, and timers stop in the background.
      scheduleRedraw.cancel();
      redrawWidgets(services).catch(logRedrawFailure);
    });
    refreshWidgets();
    return () => {
      unsubscribeFromCare();
      unsubscribeFromToken();
      appStateSubscription.remove();
      scheduleRedraw.cancel();
    };
  }, [services]);
}

/** Keeps the widgets and the live status current while the app is open. */
export function useWidgetSync(): void {
  useSelectionSync();
  useCareSync();
}
