import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { api, type Schemas } from '@/services/api/client';
import type { Coordinate } from '@/utils/mercator';

/** `origin` breaks ties by distance. The request holds it, so results are not written to disk. */
export function useSearchQuery(
  text: string,
  origin: Coordinate | null | undefined,
): UseQueryResult<Schemas['SearchResults'], unknown> {
  // Offline, the previous results would stay on screen as the answer to the new text.
  const placeholderData = useIsOnline() ? keepPreviousData : undefined;
  return api.useQuery(
    'get',
    '/search',
    { params: { query: { q: text, lat: origin?.lat, lon: origin?.lon } } },
    { placeholderData, meta: { persistLimit: 0 } },
  );
}
