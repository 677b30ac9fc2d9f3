import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRegionName } from '@/features/homeArea/regionNames';
import { useUserLocation } from '@/features/map/hooks/useUserLocation';
import { useProfile } from '@/providers/ProfileProvider';
import type { Coordinate } from '@/services/device/location';

type WeatherLocation = {
  /** Null while the device's position is being read. */
  coordinate: Coordinate | null;
  areaName: string | null;
};

const SEOUL: Coordinate = { lat: 37.57, lon: 126.98 };

function isInKorea({ lat, lon }: Coordinate): boolean {
  return lat >= 33 && lat <= 38.7 && lon >= 124.5 && lon <= 132;
}

/** About 1 km, well within a forecast cell, so that small movements reuse the cached forecast. */
function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** The user's neighbourhood, else the device's position, else Seoul. */
export function useWeatherLocation(): WeatherLocation {
  const { t } = useTranslation();
  const { homeArea, homeRegion } = useProfile();
  const { coordinate, isLoading } = useUserLocation();
  const position = useMemo(() => coordinate && roundCoordinate(coordinate), [coordinate]);

  if (homeArea && isInKorea(homeArea)) {
    return { coordinate: homeArea, areaName: homeRegion && formatRegionName(homeRegion) };
  }
  if (isLoading) return { coordinate: null, areaName: null };
  if (position && isInKorea(position)) {
    return { coordinate: position, areaName: t('weather.currentLocation') };
  }
  return { coordinate: SEOUL, areaName: t('weather.defaultArea') };
}
