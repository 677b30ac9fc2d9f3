import type { UseQueryResult } from '@tanstack/react-query';

import { api, type Schemas } from '@/services/api/client';
import type { Coordinate } from '@/utils/mercator';

/** Reverse geocoding. It fails with the code `outside_korea` for a point in no region. */
export function useRegionQuery({
  lat,
  lon,
}: Coordinate): UseQueryResult<Schemas['RegionResponse'], unknown> {
  return api.useQuery(
    'get',
    '/regions/reverse',
    { params: { query: { lat, lon } } },
    { meta: { persistLimit: 0 } },
  );
}
