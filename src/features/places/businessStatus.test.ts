import { buildPlaceDetail, buildPlaceSummary } from '@tests/places';

import { formatNextChange, getCurrentStatus } from './businessStatus';

const place = buildPlaceDetail({
  businessStatus: 'open',
  statusChanges: [
    { at: '2027-01-13T15:00:00+09:00', status: 'break' },
    { at: '2027-01-13T17:00:00+09:00', status: 'open' },
    { at: '2027-01-13T21:00:00+09:00', status: 'closed' },
    { at: '2027-01-14T00:00:00+09:00', status: 'not_yet_open' },
    { at: '2027-01-14T11:00:00+09:00', status: 'open' },
    { at: '2027-01-14T21:00:00+09:00', status: 'closed' },
    { at: '2027-01-15T00:00:00+09:00', status: 'unknown' },
  ],
});

test.each([
  ['2027-01-13T14:59:00+09:00', 'open', 'break at 15:00'],
  ['2027-01-13T15:00:00+09:00', 'break', 'reopens 17:00'],
  ['2027-01-13T07:00:00Z', 'break', 'reopens 17:00'],
  ['2027-01-13T18:00:00+09:00', 'open', 'until 21:00'],
  ['2027-01-13T22:00:00+09:00', 'closed', 'opens tomorrow 11:00'],
  ['2027-01-14T08:00:00+09:00', 'not_yet_open', 'opens 11:00'],
  ['2027-01-14T22:00:00+09:00', 'closed', null],
  ['2027-02-01T12:00:00+09:00', 'unknown', null],
])('a cached place at %s is %s', (isoTime, expectedStatus, expectedText) => {
  const currentTime = new Date(isoTime);

  const currentStatus = getCurrentStatus(place, currentTime);

  expect([currentStatus.status, formatNextChange(currentStatus, currentTime)]).toEqual([
    expectedStatus,
    expectedText,
  ]);
});

test.each([
  ['2027-01-13T20:59:00+09:00', 'open'],
  ['2027-01-13T21:05:00+09:00', 'closed'],
  ['2027-01-14T12:00:00+09:00', 'unknown'],
])('a cached summary that closes at 21:00 is, at %s, %s', (isoTime, expectedStatus) => {
  const summary = buildPlaceSummary({
    nextStatusChange: { at: '2027-01-13T21:00:00+09:00', status: 'closed' },
  });

  expect(getCurrentStatus(summary, new Date(isoTime)).status).toBe(expectedStatus);
});
