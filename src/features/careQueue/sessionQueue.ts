/** The signed-in account's queue. It lives outside React, so that headless tasks share it. */
import type { PhotoService } from '@/services/device/photos';
import { getSession, subscribeToSession } from '@/services/session/sessionStore';

import { invalidateCareData } from './cacheUpdates';
import { CareQueue } from './CareQueue';
import type { QueueItem } from './operations';
import { sendOperation } from './sendOperation';

const NO_ITEMS: readonly QueueItem[] = [];

const listeners = new Set<() => void>();
let currentQueue: CareQueue | null = null;

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

/** Returns null while nobody is signed in. */
export function getSessionQueue(): CareQueue | null {
  const userId = getSession()?.userId;
  if (userId !== currentQueue?.userId) {
    currentQueue?.close();
    currentQueue = userId
      ? new CareQueue(userId, (operation, photos) => sendOperation(userId, operation, photos))
      : null;
    currentQueue?.subscribe(notifyListeners);
  }
  return currentQueue;
}

subscribeToSession(() => {
  getSessionQueue();
  notifyListeners();
});

export function getQueueItems(): readonly QueueItem[] {
  return getSessionQueue()?.getItems() ?? NO_ITEMS;
}

export function subscribeToQueue(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Sends what is pending, then refetches what it changed. */
export async function replayQueue(photos: PhotoService): Promise<void> {
  const queue = getSessionQueue();
  if (!queue) return;
  await queue.load();
  const itemsBeforeReplay = queue.getItems();
  await queue.replay(photos);
  if (queue.getItems() !== itemsBeforeReplay) void invalidateCareData();
}
