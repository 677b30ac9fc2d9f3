import fc from 'fast-check';

import { i18n } from '@/locales/i18n';

import {
  formatMonthDay,
  formatRelativeTime,
  formatTime,
  getSeoulDay,
  parseSeoulDay,
} from './seoulTime';

test('the day changes at midnight in Seoul', () => {
  expect(getSeoulDay('2027-01-10T14:59:00Z')).toBe('2027-01-10');
  expect(getSeoulDay('2027-01-10T15:00:00Z')).toBe('2027-01-11');
});

test('formats without Intl', () => {
  const intlReplacement = jest.replaceProperty(globalThis, 'Intl', {} as typeof Intl);
  const time = formatTime('2027-01-10T15:30:00Z');
  intlReplacement.restore();

  expect(time).toBe('00:30');
});

test('parseSeoulDay inverts getSeoulDay and formatTime', () => {
  const dates = fc.date({ min: new Date('2000'), max: new Date('2100'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, (date) => {
      const parsedDate = parseSeoulDay(getSeoulDay(date), formatTime(date));
      expect(parsedDate.getTime()).toBe(date.setUTCSeconds(0, 0));
    }),
    { seed: 1 },
  );
});

test('names the weekday in Korean', async () => {
  await i18n.changeLanguage('ko');

  expect(formatMonthDay('2027-01-10T03:00:00Z')).toBe('1월 10일 (일)');
});

test.each([
  ['2027-01-10T12:01:30+09:00', 'just now'],
  ['2027-01-10T11:01:00+09:00', '59 min ago'],
  ['2027-01-10T11:00:00+09:00', '1 hour ago'],
  ['2027-01-04T12:00:00+09:00', '6 days ago'],
  ['2027-01-03T12:00:00+09:00', 'Jan 3, 2027'],
])('formats %s as "%s"', (instant, expected) => {
  expect(formatRelativeTime(instant, new Date('2027-01-10T12:00:00+09:00'))).toBe(expected);
});
