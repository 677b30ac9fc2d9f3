import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useProfile } from '@/providers/ProfileProvider';
import { api, getResponseData, httpClient, type Schemas } from '@/services/api/client';
import { invalidateRoutes, queryClient } from '@/services/api/queryClient';

export type LostReport = Schemas['LostReportResponse'];
export type Sighting = Schemas['SightingResponse'];

// Keeps an open screen current for users whose pushes are off.
export const REFRESH_INTERVAL_MS = 30_000;

export function createReportParams(reportId: string): { params: { path: { report_id: string } } } {
  return { params: { path: { report_id: reportId } } };
}

/** The open reports of the user's dogs, then those near the home area. */
export function useOpenReports(): LostReport[] {
  const { homeArea } = useProfile();
  const { data } = useQuery({
    // The server reads the home area from the account, so a change must start a new query.
    queryKey: ['get', '/lost-reports', homeArea],
    queryFn: ({ signal }) => getResponseData(httpClient.GET('/lost-reports', { signal })),
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { persistLimit: 1 },
  });
  return data?.items ?? [];
}

export function useLostReportQuery(reportId: string): UseQueryResult<LostReport, unknown> {
  return api.useQuery('get', '/lost-reports/{report_id}', createReportParams(reportId), {
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Shows a report that a write returned, and refetches what lists it. */
export function cacheReport(report: LostReport): void {
  const { queryKey } = api.queryOptions(
    'get',
    '/lost-reports/{report_id}',
    createReportParams(report.id),
  );
  queryClient.setQueryData(queryKey, report);
  void invalidateRoutes('/lost-reports');
}
