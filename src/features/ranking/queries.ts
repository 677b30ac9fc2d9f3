import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { api, type Schemas } from '@/services/api/client';

export type Board = Schemas['Board'];
export type Ranking = Schemas['Ranking'];
export type Leader = Schemas['Leader'];

export const boards: readonly Board[] = ['footprints', 'invites'];

const POLL_INTERVAL_MS = 30_000;

export function useRankingQuery(board: Board): UseQueryResult<Ranking, unknown> {
  return api.useQuery(
    'get',
    '/ranking',
    { params: { query: { board } } },
    { refetchInterval: POLL_INTERVAL_MS, subscribed: useIsFocused() },
  );
}
