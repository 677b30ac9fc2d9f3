import { Image } from 'expo-image';

import { getSessionQueue } from '@/features/careQueue/sessionQueue';
import { getResponseData, httpClient, type Schemas } from '@/services/api/client';
import type { DeviceServices } from '@/services/device/deviceServices';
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

/** Deletes the secret, the token and everything cached for the account from this phone. */
async function deleteLocalAccount({ secureStorage, notifications }: DeviceServices): Promise<void> {
  await secureStorage.deleteItem(DEVICE_SECRET_KEY);
  await endSession();
  await Promise.all([notifications.dismissAll(), Image.clearMemoryCache(), Image.clearDiskCache()]);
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
