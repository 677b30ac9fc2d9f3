import sortBy from 'lodash/sortBy';

import { i18n } from '@/locales/i18n';

import type { PlaceDetail } from './types';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

type DaySchedule = PlaceDetail['todayHours'];

/** In `hours`, a missing weekday is a day off and a null one is unknown. */
export function getWeekdaySchedule(
  hours: NonNullable<PlaceDetail['hours']>,
  weekday: (typeof weekdays)[number],
): DaySchedule {
  return weekday in hours ? (hours[weekday] ?? 'unknown') : 'closed';
}

/** "11:00–21:00", with a break on a second line. */
export function formatDaySchedule(schedule: DaySchedule): string {
  if (schedule === 'closed') return i18n.t('places.hours.dayOff');
  if (schedule === 'unknown') return i18n.t('places.hours.unknown');
  const { open, close, breakStart, breakEnd } = schedule;
  const closeText = close < open ? i18n.t('places.hours.nextDay', { time: close }) : close;
  const range =
    open === '00:00' && close === '24:00' ? i18n.t('places.hours.allDay') : `${open}–${closeText}`;
  if (!breakStart) return range;
  return `${range}\n${i18n.t('places.hours.break', { range: `${breakStart}–${breakEnd}` })}`;
}

/** One line per weekday, as in "매월 둘째, 넷째 월요일 휴무", then one per holiday. */
export function formatClosureRules(rules: PlaceDetail['closureRules']): string[] {
  const monthlyLines = weekdays.flatMap((weekday) => {
    const weeks = rules.flatMap((rule) =>
      'weekday' in rule && rule.weekday === weekday ? rule.week : [],
    );
    if (weeks.length === 0) return [];
    // Week -1 is the last of the month.
    const sortedWeeks = sortBy(weeks, (week) => (week === -1 ? Infinity : week));
    return i18n.t('places.hours.monthlyClosure', {
      weeks: sortedWeeks.map((week) => i18n.t(`places.hours.weeks.${week}`)).join(', '),
      weekday: i18n.t(`places.hours.weekdays.${weekday}`),
    });
  });
  const holidayLines = rules.flatMap((rule) =>
    'holiday' in rule
      ? i18n.t('places.hours.holidayClosure', {
          holiday: i18n.t(`places.hours.holidays.${rule.holiday}`),
        })
      : [],
  );
  return [...monthlyLines, ...holidayLines];
}
