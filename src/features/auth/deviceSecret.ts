import { getRandomBytesAsync } from 'expo-crypto';

import type { SecureStorage } from '@/services/device/secureStorage';

export const DEVICE_SECRET_KEY = 'deviceSecret';

const SECRET_BYTE_COUNT = 32;

/** A new secret is stored before any request carries it, so a lost response loses no account. */
export async function getOrCreateDeviceSecret(secureStorage: SecureStorage): Promise<string> {
  const storedSecret = await secureStorage.getItem(DEVICE_SECRET_KEY);
  if (storedSecret) return storedSecret;
  const bytes = await getRandomBytesAsync(SECRET_BYTE_COUNT);
  const secret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.setItem(DEVICE_SECRET_KEY, secret);
  return secret;
}
