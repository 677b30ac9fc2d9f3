import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { showErrorToast } from '@/components/modal';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { ApiError } from '@/services/api/errors';
import type { PhotoService } from '@/services/device/photos';

import type { CareQueue } from './CareQueue';
import type { Operation, QueueItem } from './operations';
import { getQueueItems, getSessionQueue, replayQueue, subscribeToQueue } from './sessionQueue';

// Covers a server that is down while the phone is online.
const RETRY_INTERVAL_MS = 10_000;

/** Each action resolves once the change is stored on the phone, and rejects if it cannot be. */
type QueueActions = {
  enqueue: (operation: Operation) => Promise<void>;
  retry: (subjectId: string) => Promise<void>;
  discard: (subjectId: string) => Promise<void>;
};

function startReplay(photos: PhotoService): void {
  replayQueue(photos).catch(showErrorToast);
}

export function useQueueItems(): readonly QueueItem[] {
  return useSyncExternalStore(subscribeToQueue, getQueueItems);
}

export function useQueueActions(): QueueActions {
  const { photos } = useDeviceServices();

  async function changeQueue(change: (queue: CareQueue) => Promise<void>): Promise<void> {
    const queue = getSessionQueue();
    if (!queue) throw new ApiError('unauthorized', 401);
    await change(queue);
    startReplay(photos);
  }

  return {
    enqueue: (operation) => changeQueue((queue) => queue.enqueue(operation, photos)),
    retry: (subjectId) => changeQueue((queue) => queue.retry(subjectId)),
    discard: (subjectId) => changeQueue((queue) => queue.discard(subjectId, photos)),
  };
}

/** Replays the queue at start, on reconnection, on return to the foreground and periodically. */
export function useQueueReplay(): void {
  const { photos } = useDeviceServices();
  useEffect(() => {
    const replay = (): void => startReplay(photos);
    replay();
    const interval = setInterval(replay, RETRY_INTERVAL_MS);
    const unsubscribeFromConnectivity = onlineManager.subscribe(replay);
    const unsubscribeFromFocus = focusManager.subscribe(replay);
    return () => {
      clearInterval(interval);
      unsubscribeFromConnectivity();
      unsubscribeFromFocus();
    };
  }, [photos]);
}
