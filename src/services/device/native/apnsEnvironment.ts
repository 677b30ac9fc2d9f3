import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';

import type { Schemas } from '../../api/client';

export async function getApnsEnvironment(): Promise<Schemas['PushEnvironment']> {
  // An App Store build has no provisioning profile, and reports null.
  const isSandbox = (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
  return isSandbox ? 'sandbox' : 'production';
}
