import { Image } from 'expo-image';

import { deletePlaceViews } from '@/features/owner/placeViews';
import type { DeviceServices } from '@/services/device/deviceServices';
import { getSession, subscribeToSession } from '@/services/session/sessionStore';

async function deleteSessionData({
  deleteMapTiles,
  notifications,
  sharing,
}: DeviceServices): Promise<void> {
  await Promise.all([
    notifications.replaceReminders([]),
    notifications.dismissAll(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    sharing.deleteDownloads(),
    deletePlaceViews(),
    deleteMapTiles(),
  ]);
}

/**
 * Deletes the account's data outside the query cache whenever a session ends, which includes a
 * 401 in a headless task. An entry point calls it. Returns the function that unsubscribes.
 */
export function registerSessionCleanup(services: DeviceServices): () => void {
  return subscribeToSession(() => {
    if (getSession()) return;
    deleteSessionData(services).catch((error: unknown) =>
      console.warn("Deleting the session's data failed.", error),
    );
  });
}
