import type { UseQueryResult } from '@tanstack/react-query';

import type { QueryState } from '@/components/common/QueryBoundary';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { api } from '@/services/api/client';
import type { Coordinate } from '@/services/device/location';

import {
  advanceForecast,
  countHourChanges,
  MAX_FORECAST_AGE_HOURS,
  type Forecast,
} from '../forecast';

const REFRESH_INTERVAL_MS = 10 * 60 * 1000;
const PENDING_REFRESH_INTERVAL_MS = 2000;

/** The forecast as it was fetched. The query waits while `coordinate` is null. */
export function useForecastQuery(coordinate: Coordinate | null): UseQueryResult<Forecast, unknown> {
  return api.useQuery(
    'get',
    '/forecast',
    { params: { query: coordinate ?? { lat: 0, lon: 0 } } },
    {
      enabled: coordinate !== null,
      meta: { persistLimit: 2 },
      refetchInterval: ({ state }) =>
        state.data?.isPending && !state.error ? PENDING_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS,
    },
  );
}

/** The forecast from the current hour on, also when it comes from the offline cache. */
export function useForecast(coordinate: Coordinate | null): QueryState<Forecast> {
  const currentTime = useCurrentTime();
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useForecastQuery(coordinate);
  const ageHours = countHourChanges(dataUpdatedAt, currentTime);
  // An expired forecast counts as none, so that its refetch shows as loading, offline or failed.
  const forecast =
    data && ageHours <= MAX_FORECAST_AGE_HOURS ? advanceForecast(data, ageHours) : undefined;
  const isAwaitingFirstSource = forecast?.isPending && !forecast.walkAdvice;
  return { data: isAwaitingFirstSource ? undefined : forecast, error, fetchStatus, refetch };
}
