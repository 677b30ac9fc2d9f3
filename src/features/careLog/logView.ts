/** The log as the user sees it: the server's entries with the queued changes applied. */
import maxBy from 'lodash/maxBy';

import { applyEntryOperations } from '@/features/careQueue/applyOperations';
import type { EntryOperation, QueueItem } from '@/features/careQueue/operations';
import type { Dog } from '@/features/dogs/queries';
import type { Schemas } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';

import { isOnDay, shiftDay } from './days';
import type { CounterType, LogEntry } from './entryTypes';
import { getLogQueryOptions, type LogDay } from './queries';

export type TimelineEntry = LogEntry & { syncState: 'stored' | 'pending' | 'failed' };

export type LogView = {
  /** False while the server's entries for the day are unknown. */
  isLoaded: boolean;
  /** The day's entries, newest first. */
  entries: TimelineEntry[];
  /** Candidates for the last entry before the day. */
  earlierEntries: Schemas['EntryOccurrence'][];
};

/** `count` is null while the day is not loaded and has no queued entry. */
export type CounterSummary = { count: number | null; lastAt: string | undefined };

/** Offline after midnight there is no response for `day`, but there is one for the day before. */
function listEarlierEntries(day: string, log: LogDay | undefined): Schemas['EntryOccurrence'][] {
  if (log) return log.previousEntries;
  const { queryKey } = getLogQueryOptions(shiftDay(day, -1));
  const previousLog = queryClient.getQueryData<LogDay>(queryKey);
  return previousLog ? [...previousLog.items, ...previousLog.previousEntries] : [];
}

export function buildLogView(
  day: string,
  log: LogDay | undefined,
  queueItems: readonly QueueItem[],
  dogs: readonly Dog[],
): LogView {
  const operations: EntryOperation[] = [];
  const syncStates = new Map<string, TimelineEntry['syncState']>();
  for (const { operation, failureCode } of queueItems) {
    if (!('entry' in operation)) continue;
    // A rejected edit or deletion leaves the entry as the server has it.
    if (failureCode && operation.kind !== 'createEntry') continue;
    operations.push(operation);
    syncStates.set(operation.entry.id, failureCode ? 'failed' : 'pending');
  }

  const dogIds = new Set(dogs.map((dog) => dog.id));
  const entries = applyEntryOperations(log?.items ?? [], operations)
    .filter((entry) => dogIds.has(entry.dogId))
    .map((entry): TimelineEntry => ({ ...entry, syncState: syncStates.get(entry.id) ?? 'stored' }));
  const previousDay = shiftDay(day, -1);
  return {
    isLoaded: log !== undefined,
    entries: entries.filter((entry) => isOnDay(entry.at, day)),
    earlierEntries: [
      ...entries.filter((entry) => entry.syncState === 'pending' && isOnDay(entry.at, previousDay)),
      ...listEarlierEntries(day, log).filter((entry) => dogIds.has(entry.dogId)),
    ],
  };
}

/** Counts the entries of `dogId`, or of every dog in `view`. A rejected entry does not count. */
export function summarizeCounter(view: LogView, type: CounterType, dogId?: string): CounterSummary {
  const isMatch = (entry: Schemas['EntryOccurrence']): boolean =>
    entry.type === type && (dogId === undefined || entry.dogId === dogId);
  const dayEntries = view.entries.filter((entry) => isMatch(entry) && entry.syncState !== 'failed');
  const lastEntry =
    dayEntries[0] ?? maxBy(view.earlierEntries.filter(isMatch), ({ at }) => Date.parse(at));
  const isCountKnown = view.isLoaded || dayEntries.length > 0;
  return { count: isCountKnown ? dayEntries.length : null, lastAt: lastEntry?.at };
}
