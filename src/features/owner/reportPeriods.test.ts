import { getPeriodEndDate } from './reportPeriods';

test.each([
  ['2027-01-17T23:59+09:00', '2027-01-10'],
  ['2027-01-18T00:01+09:00', '2027-01-17'],
])('at %s, last week ended on %s', (isoTime, expectedDate) => {
  expect(getPeriodEndDate('lastWeek', new Date(isoTime))).toBe(expectedDate);
});
