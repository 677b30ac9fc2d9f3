import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useProfile } from '@/providers/ProfileProvider';
import { apiBaseUrl } from '@/services/api/baseUrl';
import { api, getResponseData, httpClient, type Schemas } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import { invalidateRoutes, queryClient } from '@/services/api/queryClient';

export type LostReport = Schemas['LostReportResponse'];
export type Sighting = Schemas['SightingResponse'];

// Keeps an open screen current for users whose pushes are off.
export const REFRESH_INTERVAL_MS = 30_000;

export function createReportParams(reportId: string): { params: { path: { report_id: string } } } {
  return { params: { path: { report_id: reportId } } };
}

export function getFlyerUri({ flyerUrl }: LostReport): string {
  return `${apiBaseUrl}${flyerUrl}`;
}

/** The open reports of the user's dogs, then those near the home area. */
export function useOpenReports(): LostReport[] {
  const { homeArea } = useProfile();
  const { data } = useQuery({
    // The server reads the home area from the account, so a change must start a new query.
    queryKey: ['get', '/lost-reports', homeArea],
    queryFn: ({ signal }) => getResponseData(httpClient.GET('/lost-reports', { signal })),
    refetchInterval: REFRESH_INTERVAL_MS,
    subscribed: useIsFocused(),
    meta: { persistLimit: 1 },
  });
  return data?.items ?? [];
}

export function useLostReportQuery(reportId: string): UseQueryResult<LostReport, unknown> {
  return api.useQuery('get', '/lost-reports/{report_id}', createReportParams(reportId), {
    refetchInterval: REFRESH_INTERVAL_MS,
    // Refetches on each return to the screen, since the dog's profile is part of the report.
    staleTime: 0,
    subscribed: useIsFocused(),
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

export async function createReport(body: Schemas['LostReportCreation']): Promise<LostReport> {
  try {
    const report = await getResponseData(httpClient.POST('/lost-reports', { body }));
    cacheReport(report);
    void invalidateRoutes('/dogs');
    return report;
  } catch (error) {
    // Another member of the care team has reported the dog first.
    if (hasErrorCode(error, 'lost_report_exists')) void invalidateRoutes('/lost-reports');
    throw error;
  }
}

export async function updateReportTexts(
  reportId: string,
  body: Schemas['LostReportTexts'],
): Promise<void> {
  const request = httpClient.PUT('/lost-reports/{report_id}/texts', {
    ...createReportParams(reportId),
    body,
  });
  cacheReport(await getResponseData(request));
}

export async function createSighting(
  reportId: string,
  body: Schemas['SightingCreation'],
): Promise<void> {
  await httpClient.POST('/lost-reports/{report_id}/sightings', {
    ...createReportParams(reportId),
    body,
  });
}
