import { onlineManager } from '@tanstack/react-query';
import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

import { endSession, getSession } from '@/services/session/sessionStore';

import { apiBaseUrl } from './baseUrl';
import { ApiError, parseErrorResponse } from './errors';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 15_000;

/** Pass the result as a request's `fetch` option to give an upload a longer timeout. */
export function createFetchWithTimeout(timeoutMs: number): (request: Request) => Promise<Response> {
  return async (request) => {
    if (!onlineManager.isOnline()) throw new ApiError('offline');
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      return await fetch(request, { signal: AbortSignal.any([request.signal, timeoutSignal]) });
    } catch (error) {
      if (request.signal.aborted) throw error;
      throw new ApiError(timeoutSignal.aborted ? 'timeout' : 'unreachable');
    }
  };
}

/** Headers for requests that bypass `httpClient`, such as private images. */
export function getAuthorizationHeaders(): Record<string, string> {
  const session = getSession();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

/** Rejects with an `ApiError` unless the response is a 2xx. */
export const httpClient = createFetchClient<paths>({
  baseUrl: apiBaseUrl,
  fetch: createFetchWithTimeout(REQUEST_TIMEOUT_MS),
});

// Middleware must return nothing: on phones, responses are not instances of the global Response.
httpClient.use({
  onRequest({ request }) {
    const { Authorization } = getAuthorizationHeaders();
    if (Authorization) request.headers.set('Authorization', Authorization);
  },
  async onResponse({ request, response }) {
    if (response.ok) return;
    // A late 401 for an earlier session's token must not end the current session.
    const usedCurrentToken =
      request.headers.get('Authorization') === getAuthorizationHeaders().Authorization;
    if (response.status === 401 && usedCurrentToken) await endSession();
    throw await parseErrorResponse(response);
  },
});

export const api = createQueryHooks(httpClient);

/** Resolves to the body of an `httpClient` call. */
export async function getResponseData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new Error('The API response has no body.');
  return data;
}

/** Options of `api.useInfiniteQuery` for a route that returns `{items, nextCursor}`. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor?: string | null }): string | null =>
    page.nextCursor ?? null,
};
