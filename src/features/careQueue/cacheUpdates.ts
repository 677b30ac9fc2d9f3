/** Moves a stored operation into the query cache, so that it stays on screen without a gap. */
import type { Schemas } from '@/services/api/client';
import { invalidateRoutes, queryClient } from '@/services/api/queryClient';
import { getSeoulDay } from '@/utils/seoulTime';

import { applyDoseOperation, applyEntryOperations } from './applyOperations';
import type { DoseOperation, EntryOperation } from './operations';

const LOG_QUERIES = { queryKey: ['get', '/log'] };
const MEDICATION_QUERIES = { queryKey: ['get', '/medications'] };

/** A response that was requested before the write would overwrite it, so it is cancelled. */
export async function cacheEntryOperation(operation: EntryOperation): Promise<void> {
  await queryClient.cancelQueries(LOG_QUERIES);
  for (const [queryKey, log] of queryClient.getQueriesData<Schemas['LogDay']>(LOG_QUERIES)) {
    if (!log) continue;
    const [, , day] = queryKey;
    const items = applyEntryOperations(log.items, [operation]).filter(
      ({ id, at }) => id !== operation.entry.id || getSeoulDay(at) === day,
    );
    // The time of the fetch stays: it decides which days are persisted, and the widgets show it.
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, { ...log, items }, { updatedAt });
  }
}

export async function cacheDoseOperation(operation: DoseOperation): Promise<void> {
  await queryClient.cancelQueries(MEDICATION_QUERIES);
  queryClient.setQueriesData<Schemas['Page_ScheduledMedication_']>(
    MEDICATION_QUERIES,
    (page) => page && { ...page, items: applyDoseOperation(page.items, operation) },
  );
}

export function invalidateCareData(): Promise<void> {
  return invalidateRoutes('/log', '/medications', '/medications/{medication_id}/doses');
}
