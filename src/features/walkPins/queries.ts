import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { api, httpClient, type Schemas } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';
import type { MapMarker } from '@/services/device/map/mapView';
import { formatDate } from '@/utils/seoulTime';

export type WalkPin = Schemas['WalkPinResponse'];
export type WalkPinMarker = MapMarker & { walkPin: WalkPin };

// The server's limit per user, so one page holds every pin.
const MAX_PIN_COUNT = 100;

export function useWalkPinMarkers(): WalkPinMarker[] {
  const { t } = useTranslation();
  const { data } = api.useQuery('get', '/walk-pins', {
    params: { query: { limit: MAX_PIN_COUNT } },
  });
  return useMemo(
    () =>
      (data?.items ?? []).map((walkPin) => ({
        id: walkPin.id,
        lat: walkPin.lat,
        lon: walkPin.lon,
        image: 'walk_pin',
        accessibilityLabel: t('walkPins.marker', { date: formatDate(walkPin.createdAt) }),
        walkPin,
      })),
    [data, t],
  );
}

export async function createWalkPin(body: Schemas['WalkPinRequest']): Promise<void> {
  await httpClient.POST('/walk-pins', { body });
  void invalidateRoutes('/walk-pins');
}

export async function deleteWalkPin(id: string): Promise<void> {
  await httpClient.DELETE('/walk-pins/{pin_id}', { params: { path: { pin_id: id } } });
  void invalidateRoutes('/walk-pins');
}
