import { useTranslation } from 'react-i18next';

import { useUserLocation } from '@/features/map/hooks/useUserLocation';
import { getLanguage } from '@/locales/i18n';
import { useProfile } from '@/providers/ProfileProvider';
import { api } from '@/services/api/client';
import type { Coordinate } from '@/services/device/location';

export type WeatherLocation = { coordinate: Coordinate; areaName: string | null };

const SEOUL: Coordinate = { lat: 37.57, lon: 126.98 };

function isInKorea(coordinate: Coordinate | null): coordinate is Coordinate {
  if (!coordinate) return false;
  const { lat, lon } = coordinate;
  return lat >= 33 && lat <= 38.7 && lon >= 124.5 && lon <= 132;
}

/** About 1 km, well within a forecast cell, so that small movements reuse the cached forecast. */
function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** The user's neighbourhood, else the device's position, else Seoul. */
export function useWeatherLocation(): WeatherLocation {
  const { t } = useTranslation();
  const { homeArea } = useProfile();
  const { coordinate: deviceCoordinate } = useUserLocation();
  const ownCoordinate = [homeArea, deviceCoordinate && roundCoordinate(deviceCoordinate)].find(
    isInKorea,
  );
  const coordinate = ownCoordinate ?? SEOUL;
  const { data: region } = api.useQuery(
    'get',
    '/regions/reverse',
    { params: { query: coordinate } },
    { enabled: ownCoordinate !== undefined, staleTime: Infinity },
  );

  if (!ownCoordinate) return { coordinate, areaName: t('weather.defaultArea') };
  const areaName = getLanguage() === 'ko' ? region?.region3 : region?.region3En || region?.region3;
  return { coordinate, areaName: areaName ?? null };
}
