/** Today's log and medication slots for code outside React, such as widgets and background tasks. */
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { getSessionQueue, replayQueue, subscribeToQueue } from '@/features/careQueue/sessionQueue';
import { dogsQueryOptions, type Dog } from '@/features/dogs/queries';
import { getMedicationsQueryOptions } from '@/features/medications/queries';
import { listSlots, type MedicationSlot } from '@/features/medications/slots';
import type { Schemas } from '@/services/api/client';
import { persistOptions } from '@/services/api/persistOptions';
import { queryClient } from '@/services/api/queryClient';
import type { PhotoService } from '@/services/device/photos';
import { getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

import { buildLogView, type TimelineEntry } from './logView';
import { getLogQueryOptions, type LogDay } from './queries';

type CareSnapshot = {
  /** The earlier of the last fetches of the log and the medications, in epoch milliseconds. */
  updatedAt: number;
  dogs: Dog[];
  /** Newest first. */
  entries: TimelineEntry[];
  /** In order: overdue slots, today's, and those of the next 7 days. */
  slots: MedicationSlot[];
};

const CARE_ROUTES: unknown[] = ['/dogs', '/log', '/medications'];

/** Replays the queue, then fetches what `readCareSnapshot` reads. Rejects when offline. */
export async function refreshCareData(photos: PhotoService): Promise<void> {
  await replayQueue(photos);
  const options = { networkMode: 'always', staleTime: 0 } as const;
  await Promise.all([
    queryClient.fetchQuery({ ...dogsQueryOptions, ...options }),
    queryClient.fetchQuery({ ...getLogQueryOptions(getSeoulDay(new Date())), ...options }),
    queryClient.fetchQuery({ ...getMedicationsQueryOptions(), ...options }),
  ]);
}

/** Reads the cache and the queue, never the network. Null until dogs and medications are cached. */
export async function readCareSnapshot(currentTime: Date): Promise<CareSnapshot | null> {
  const queue = getSessionQueue();
  await queue?.load();
  // A headless task starts with an empty cache. Restoring never replaces newer data.
  if (queue && !queryClient.getQueryData(dogsQueryOptions.queryKey)) {
    await persistQueryClientRestore({ queryClient, ...persistOptions });
  }
  const dogs = queryClient.getQueryData<Schemas['Page_DogResponse_']>(dogsQueryOptions.queryKey);
  const medicationState = queryClient.getQueryState<Schemas['Page_ScheduledMedication_']>(
    getMedicationsQueryOptions().queryKey,
  );
  if (!queue || !dogs || !medicationState?.data) return null;

  const day = getSeoulDay(currentTime);
  const logState = queryClient.getQueryState<LogDay>(getLogQueryOptions(day).queryKey);
  // A day that has not been fetched is known to be empty only at its start.
  const logUpdatedAt = logState?.dataUpdatedAt || parseSeoulDay(day).getTime();
  const view = buildLogView(day, logState?.data, queue.getItems(), dogs.items);
  const entries = view.entries.filter((entry) => entry.syncState !== 'failed');
  return {
    updatedAt: Math.min(logUpdatedAt, medicationState.dataUpdatedAt),
    dogs: dogs.items,
    entries,
    slots: listSlots(medicationState.data.items, queue.getItems(), dogs.items),
  };
}

/** Calls `listener` whenever the snapshot may have changed. Returns the function that unsubscribes. */
export function subscribeToCareData(listener: () => void): () => void {
  const unsubscribeFromQueue = subscribeToQueue(listener);
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && CARE_ROUTES.includes(event.query.queryKey[1])) listener();
  });
  return () => {
    unsubscribeFromQueue();
    unsubscribeFromCache();
  };
}
