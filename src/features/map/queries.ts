import { skipToken, useQuery, type InfiniteData } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { useEffect } from 'react';

import { api } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { getDistanceMeters } from '@/utils/distance';
import type { Bounds, Camera, Coordinate } from '@/utils/mercator';

import type { MapFilters } from './filters';
import type { Viewport } from './markers';

/** The newest response with what produced it. It is the only map view that is written to disk. */
type LastMapView = { camera: Camera; filters: MapFilters; viewport: Viewport };

type ViewportState = {
  viewport: Viewport | undefined;
  /** Whether `viewport` answers the current request rather than an earlier one. */
  isCurrent: boolean;
  isLoading: boolean;
  isError: boolean;
  refetch: () => void;
};

const lastMapViewKey = ['device', 'lastMapView'];
const VIEWPORT_GC_TIME_MS = 5 * 60_000;
const POLLING_INTERVAL_MS = 2 * 60_000;

export function getLastMapView(): LastMapView | undefined {
  return queryClient.getQueryData(lastMapViewKey);
}

/** The last view's unclustered places as one page, nearest first, for the offline list. */
export function getLastViewPages(
  filters: MapFilters,
  origin: Coordinate | null,
): InfiniteData<{ items: Viewport['places']; nextCursor: null }> | undefined {
  const lastView = getLastMapView();
  if (!lastView?.viewport.places.length || !isEqual(lastView.filters, filters)) return undefined;
  const items = sortBy(lastView.viewport.places, (place) =>
    getDistanceMeters(origin ?? lastView.camera, place),
  );
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

export function formatBbox({ minLon, minLat, maxLon, maxLat }: Bounds): string {
  return [minLon, minLat, maxLon, maxLat].map((degrees) => degrees.toFixed(6)).join(',');
}

/** While a request is in flight or has failed, the previous view's markers stay on the map. */
export function useViewportQuery(
  camera: Camera,
  bbox: string,
  filters: MapFilters,
  isVisible: boolean,
): ViewportState {
  const { data, isLoading, isError, isPaused, refetch } = api.useQuery(
    'get',
    '/places',
    { params: { query: { bbox, ...filters } } },
    // Polling keeps business statuses and the open-now filter in step with the clock.
    {
      gcTime: VIEWPORT_GC_TIME_MS,
      refetchInterval: isVisible && POLLING_INTERVAL_MS,
      meta: { persistLimit: 0 },
    },
  );
  const { data: lastView } = useQuery<LastMapView>({
    queryKey: lastMapViewKey,
    queryFn: skipToken,
  });

  useEffect(() => {
    if (data)
      queryClient.setQueryData<LastMapView>(lastMapViewKey, { camera, filters, viewport: data });
  }, [camera, filters, data]);

  const canShowLastView = !(isError || isPaused) || isEqual(lastView?.filters, filters);
  return {
    viewport: data ?? (canShowLastView ? lastView?.viewport : undefined),
    isCurrent: data !== undefined,
    isLoading,
    isError,
    refetch: () => void refetch(),
  };
}
