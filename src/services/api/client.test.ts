import { onlineManager } from '@tanstack/react-query';

import { getSession, startSession } from '@/services/session/sessionStore';
import { createErrorResponse, fakeApi } from '@tests/fakeApi';
import { buildProfile } from '@tests/profile';

import { createFetchWithTimeout, httpClient } from './client';
import { queryClient } from './queryClient';

beforeEach(() => startSession({ token: 'first-token', userId: 'first-user' }));

test("sends the session's token", async () => {
  fakeApi.on('get', '/me', buildProfile());

  await httpClient.GET('/me');

  const [request] = fakeApi.getRequests('get', '/me');
  expect(request?.headers.get('Authorization')).toBe('Bearer first-token');
});

test("rejects with the server's error code", async () => {
  fakeApi.fail('get', '/me', 403, 'account_suspended');

  await expect(httpClient.GET('/me')).rejects.toMatchObject({
    code: 'account_suspended',
    status: 403,
    isTransient: false,
  });
});

test("rejects a proxy's HTML error page as transient", async () => {
  fakeApi.on('get', '/me', () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(httpClient.GET('/me')).rejects.toMatchObject({ code: 'unknown', isTransient: true });
});

test('sends nothing when offline', async () => {
  fakeApi.on('get', '/me', buildProfile());
  onlineManager.setOnline(false);

  await expect(httpClient.GET('/me')).rejects.toMatchObject({ code: 'offline' });
  expect(fakeApi.getRequests('get', '/me')).toEqual([]);
});

test('reports an unreachable server', async () => {
  fakeApi.disconnect('get', '/me');

  await expect(httpClient.GET('/me')).rejects.toMatchObject({ code: 'unreachable' });
});

test('aborts a request at its timeout', async () => {
  globalThis.fetch = (_request, init) =>
    new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));

  const response = httpClient.GET('/me', { fetch: createFetchWithTimeout(1) });

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});

test('a 401 ends the session and clears the cache', async () => {
  queryClient.setQueryData(['get', '/me'], buildProfile());
  fakeApi.fail('get', '/me', 401, 'unauthorized');

  await expect(httpClient.GET('/me')).rejects.toMatchObject({ status: 401 });

  expect(getSession()).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test("a 401 for an earlier session's token keeps the current session", async () => {
  fakeApi.on('get', '/me', async () => {
    await startSession({ token: 'second-token', userId: 'second-user' });
    return createErrorResponse(401, 'unauthorized');
  });

  await expect(httpClient.GET('/me')).rejects.toMatchObject({ status: 401 });

  expect(getSession()?.userId).toBe('second-user');
});
