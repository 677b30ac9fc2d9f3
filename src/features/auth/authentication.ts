import { getResponseData, httpClient, type Schemas } from '@/services/api/client';
import type { SecureStorage } from '@/services/device/secureStorage';
import { endSession, startSession } from '@/services/session/sessionStore';

import { DEVICE_SECRET_KEY, getOrCreateDeviceSecret } from './deviceSecret';
import { cacheProfile } from './queries';

export async function signInWithToken(token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  const profile = await getResponseData(httpClient.GET('/me', { headers }));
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

/** Deletes the secret, the token and the cache from this phone, without calling the server. */
export async function deleteLocalAccount(secureStorage: SecureStorage): Promise<void> {
  await secureStorage.deleteItem(DEVICE_SECRET_KEY);
  await endSession();
}

export async function signOut(secureStorage: SecureStorage): Promise<void> {
  await httpClient.DELETE('/auth/session');
  await deleteLocalAccount(secureStorage);
}
