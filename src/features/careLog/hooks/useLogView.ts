import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useQueueItems } from '@/features/careQueue/useCareQueue';
import type { Dog } from '@/features/dogs/queries';

import { buildLogView, type LogView } from '../logView';
import { getLogQueryOptions, POLL_INTERVAL_MS, type LogDay } from '../queries';

/** Polls while the screen is in front. */
export function useLogView(
  day: string,
  dogs: readonly Dog[],
): { view: LogView; logQuery: UseQueryResult<LogDay> } {
  const logQuery = useQuery({
    ...getLogQueryOptions(day),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  return { view: buildLogView(day, logQuery.data, useQueueItems(), dogs), logQuery };
}
