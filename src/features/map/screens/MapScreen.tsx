import type { StaticScreenProps } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { getCachedPlace } from '@/features/places/queries';

import { PlaceMap } from '../components/PlaceMap';

/** Shows a place that the user has opened. `requestedAt` distinguishes a repeated request. */
type PlaceRequest = { placeId: string; requestedAt: number };

export function MapScreen({
  route,
}: StaticScreenProps<PlaceRequest | undefined>): ReactElement | null {
  // The request outlives the params, which the tab bar clears.
  const [request, setRequest] = useState(route.params);
  if (route.params && route.params !== request) setRequest(route.params);

  // The map opens on the last view, which is known once the cache has been read from disk.
  if (useIsRestoring()) return null;
  // A request mounts a new map, since a native map behind another screen can drop a camera move.
  return (
    <PlaceMap
      key={request?.requestedAt}
      initialPlace={request && getCachedPlace(request.placeId)}
    />
  );
}
