import type { UseQueryOptions } from '@tanstack/react-query';

import { POLL_INTERVAL_MS } from '@/features/careLog/queries';
import { getResponseData, httpClient, type Schemas } from '@/services/api/client';

export type Medication = Schemas['ScheduledMedication'];
export type Dose = Schemas['DoseResponse'];

/**
 * The medications of all the user's dogs. Without `date` the slots start today and cover a week,
 * so the cached response still serves on later days offline.
 */
export function getMedicationsQueryOptions(
  date?: string,
): UseQueryOptions<Schemas['Page_ScheduledMedication_']> {
  return {
    queryKey: ['get', '/medications', date ?? 'current'],
    queryFn: ({ signal }) =>
      getResponseData(httpClient.GET('/medications', { params: { query: { date } }, signal })),
    staleTime: POLL_INTERVAL_MS,
    meta: { persistLimit: date ? 4 : Number.MAX_SAFE_INTEGER },
  };
}
