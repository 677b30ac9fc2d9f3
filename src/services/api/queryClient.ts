import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';
import type { paths } from './schema';

// Below 2^31 ms, the longest delay that setTimeout accepts.
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

function shouldRetry(failureCount: number, error: Error): boolean {
  if (failureCount > 0 || !(error instanceof ApiError)) return false;
  return error.code === 'unreachable' || (error.status ?? 0) >= 500;
}

// Offline, a query pauses until the device reconnects, and a mutation fails at once.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: shouldRetry,
      staleTime: 30_000,
      gcTime: CACHE_MAX_AGE_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches the GET queries of `routes`, whatever their parameters. */
export async function invalidateRoutes(...routes: (keyof paths)[]): Promise<void> {
  await Promise.all(
    routes.map((route) => queryClient.invalidateQueries({ queryKey: ['get', route] })),
  );
}
