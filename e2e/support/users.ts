import { randomBytes } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/services/api/schema';

import { settings } from './settings';

export type TestUser = {
  id: string;
  nickname: string;
  token: string;
  deviceSecret: string;
  /** The API as this user. A call rejects unless the response is a 2xx. */
  api: Client<paths>;
};

async function assertSuccess(response: Response): Promise<void> {
  if (response.ok) return;
  throw new Error(`${response.url} returned status ${response.status}: ${await response.text()}`);
}

function createApiClient(token?: string): Client<paths> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createClient<paths>({ baseUrl: settings.apiUrl, headers });
  client.use({ onResponse: ({ response }) => assertSuccess(response) });
  return client;
}

/** Calls a /dev route, which the OpenAPI file does not describe. */
export async function callDevRoute<Body = unknown>(
  method: string,
  route: string,
  body?: unknown,
): Promise<Body> {
  const response = await fetch(settings.apiUrl + route, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  await assertSuccess(response);
  return (response.status === 204 ? undefined : await response.json()) as Body;
}

async function signInWithSecret(deviceSecret: string): Promise<Omit<TestUser, 'nickname'>> {
  const session = await createApiClient().POST('/auth/session', { body: { deviceSecret } });
  const { token } = session.data!;
  const api = createApiClient(token);
  const profile = await api.GET('/me');
  return { id: profile.data!.id, token, deviceSecret, api };
}

export function createNickname(): string {
  return `보호자${randomBytes(3).toString('hex')}`;
}

/** Creates an account that has finished onboarding. Nicknames are unique for the whole run. */
export async function createUser(nickname = createNickname()): Promise<TestUser> {
  const user = await signInWithSecret(randomBytes(32).toString('hex'));
  await user.api.POST('/me/nickname', { body: { nickname } });
  return { ...user, nickname };
}

/** Returns a seeded account, which all tests of a run share. */
export async function getDemoUser(
  role: 'guardian' | 'carer' | 'owner' | 'neighbor' = 'guardian',
): Promise<TestUser> {
  type DemoAccount = { role: string; nickname: string; deviceSecret: string };
  const { items } = await callDevRoute<{ items: DemoAccount[] }>('GET', '/dev/accounts');
  const account = items.find((item) => item.role === role);
  if (!account) throw new Error(`No demo account has role=${role}.`);
  return { ...(await signInWithSecret(account.deviceSecret)), nickname: account.nickname };
}
