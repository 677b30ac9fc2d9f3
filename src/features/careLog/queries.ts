import type { UseQueryOptions } from '@tanstack/react-query';

import { getResponseData, httpClient, type Schemas } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

export type LogDay = Schemas['LogDay'];

/** A teammate's entry or dose shows within this time and one request. */
export const POLL_INTERVAL_MS = 10_000;

async function fetchLogDay(date: string, signal: AbortSignal, cursor?: string): Promise<LogDay> {
  const params = { query: { date, cursor } };
  const page = await getResponseData(httpClient.GET('/log', { params, signal }));
  if (!page.nextCursor) return page;
  const remainder = await fetchLogDay(date, signal, page.nextCursor);
  return { ...remainder, items: [...page.items, ...remainder.items] };
}

/** All entries of all the user's dogs on `day`. The counters need every page. */
export function getLogQueryOptions(day: string): UseQueryOptions<LogDay> {
  return {
    queryKey: ['get', '/log', day],
    queryFn: ({ signal }) => fetchLogDay(day, signal),
    staleTime: POLL_INTERVAL_MS,
    meta: { persistLimit: 8 },
  };
}

export function refetchLogScreen(): Promise<void> {
  return invalidateRoutes('/dogs', '/log', '/medications', '/forecast');
}
