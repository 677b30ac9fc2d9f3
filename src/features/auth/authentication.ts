import { getSessionQueue } from '@/features/careQueue/sessionQueue';
import { getResponseData, httpClient, type Schemas } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { SecureStorage } from '@/services/device/secureStorage';
import { endSession, startSession } from '@/services/session/sessionStore';

import { DEVICE_SECRET_KEY, getOrCreateDeviceSecret } from './deviceSecret';
import { cacheProfile } from './queries';

export async function signInWithToken(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  const profile = await getResponseData(httpClient.GET('/me', { headers }));
  // A response to the previous account's request can be cached after its session has ended.
  queryClient.removeQueries();
  cacheProfile(profile);
  await startSession({ token, userId: profile.id });
}

export async function signIn(secureStorage: SecureStorage): Promise<void> {
  const body = { deviceSecret: await getOrCreateDeviceSecret(secureStorage) };
  const { token } = await getResponseData(httpClient.POST('/auth/session', { body }));
  await signInWithToken(token);
}

/** Binds the account of `recoveryCode` to this phone. The caller shows the new code, then signs in. */
export async function recoverAccount(
  secureStorage: SecureStorage,
  recoveryCode: string,
): Promise<Schemas['RecoveryResponse']> {
  const body = { recoveryCode, deviceSecret: await getOrCreateDeviceSecret(secureStorage) };
  return getResponseData(httpClient.POST('/auth/recovery', { body }));
}

/** Deletes the secret and ends the session, which deletes the account's cached data. */
async function deleteLocalAccount({ secureStorage }: DeviceServices): Promise<void> {
  await secureStorage.deleteItem(DEVICE_SECRET_KEY);
  await endSession();
}

/** Unsent log entries stay, under the account's id, until it is recovered on this phone. */
export async function signOut(services: DeviceServices): Promise<void> {
  await httpClient.DELETE('/auth/session');
  await deleteLocalAccount(services);
}

export async function deleteAccount(services: DeviceServices): Promise<void> {
  // Taken first: once the account is gone, any other request's 401 ends the session.
  const queue = getSessionQueue();
  await queue?.load();
  await httpClient.DELETE('/me');
  await Promise.all([queue?.erase(services.photos), deleteLocalAccount(services)]);
}
