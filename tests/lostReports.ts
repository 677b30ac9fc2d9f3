import type { LostReport, Sighting } from '@/features/lostDogs/queries';

import { fakeApi } from './fakeApi';

export function buildLostReport(overrides: Partial<LostReport> = {}): LostReport {
  return {
    id: 'report-1',
    status: 'open',
    dog: { id: 'bori', name: 'Bori', size: 'small', breed: null, weightKg: null, photoUrl: null },
    lastSeen: { lat: 37.544, lon: 127.037 },
    lastSeenAt: '2027-01-13T11:20:00+09:00',
    regionLabel: '서울 성동구 성수동1가',
    regionLabelEn: 'Seongsu-dong',
    landmark: 'Gate 3',
    description: 'Blue collar',
    contact: '010-0000-1234',
    phoneNumber: '01000001234',
    flyerUrl: '/lost/token/flyer.jpg',
    pageUrl: 'https://sallang.example/lost/token',
    authorId: 'reporter',
    authorNickname: '콩이네',
    isAuthor: false,
    isCareTeam: false,
    isHidden: false,
    createdAt: '2027-01-13T12:00:00+09:00',
    expiresAt: '2027-02-12T12:00:00+09:00',
    ...overrides,
  };
}

export function buildSighting(overrides: Partial<Sighting> = {}): Sighting {
  return {
    id: 'sighting-1',
    lat: 37.546,
    lon: 127.04,
    regionLabel: '서울 성동구 성수동1가',
    regionLabelEn: 'Seongsu-dong',
    seenAt: '2027-01-13T11:45:00+09:00',
    note: 'Ran towards the pond',
    authorId: 'witness',
    authorNickname: '두부아빠',
    isAuthor: false,
    ...overrides,
  };
}

export function stubOpenReports(reports: LostReport[]): void {
  fakeApi.on('get', '/lost-reports', { items: reports, nextCursor: null });
}

/** Serves one report with its sightings, and returns the route params of its screens. */
export function stubLostReport(
  overrides: Partial<LostReport> = {},
  sightings: Sighting[] = [],
): { reportId: string } {
  const report = buildLostReport(overrides);
  fakeApi.on('get', '/lost-reports/{report_id}', report);
  fakeApi.on('get', '/lost-reports/{report_id}/sightings', { items: sightings, nextCursor: null });
  return { reportId: report.id };
}
