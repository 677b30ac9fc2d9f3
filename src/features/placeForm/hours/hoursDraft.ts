/** Opening hours as the editor holds them: sets of weekdays that share one schedule. */
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import xor from 'lodash/xor';

import { weekdays } from '@/features/places/hoursFormat';
import type { PlaceDetail } from '@/features/places/types';
import type { Schemas } from '@/services/api/client';

export type Weekday = (typeof weekdays)[number];
export type DayHours = Schemas['DayHours'];
export type PlaceHours = Pick<PlaceDetail, 'hours' | 'holidayHours' | 'closureRules'>;
export type Schedule = { days: Weekday[]; dayHours: DayHours };
export type HoursDraft = Omit<PlaceHours, 'hours'> & {
  schedules: Schedule[];
  /** A weekday without a schedule is a day off, unless it is listed here. */
  unknownDays: Weekday[];
};

export const DEFAULT_DAY_HOURS: DayHours = { open: '11:00', close: '21:00' };
const WEEKEND: Weekday[] = ['sat', 'sun'];
const MINUTES_PER_DAY = 24 * 60;

export function toHoursDraft({ hours, holidayHours, closureRules }: PlaceHours): HoursDraft {
  const schedules: Schedule[] = [];
  for (const day of weekdays) {
    const dayHours = hours?.[day];
    if (!dayHours) continue;
    const schedule = schedules.find((candidate) => isEqual(candidate.dayHours, dayHours));
    if (schedule) schedule.days.push(day);
    else schedules.push({ days: [day], dayHours });
  }
  const unknownDays = weekdays.filter((day) => hours?.[day] === null);
  return { schedules, unknownDays, holidayHours, closureRules };
}

export function toPlaceHours({ schedules, unknownDays, ...exceptions }: HoursDraft): PlaceHours {
  const openDays = schedules.flatMap(({ days, dayHours }) =>
    days.map((day) => [day, dayHours] as const),
  );
  const entries = [...unknownDays.map((day) => [day, null] as const), ...openDays];
  return { ...exceptions, hours: openDays.length > 0 ? Object.fromEntries(entries) : null };
}

export function getUnscheduledDays(schedules: readonly Schedule[]): Weekday[] {
  return difference(
    weekdays,
    schedules.flatMap(({ days }) => days),
  );
}

/** Adds `day` to one schedule, taking it from any other, or removes it from that schedule. */
export function toggleDay(schedules: readonly Schedule[], index: number, day: Weekday): Schedule[] {
  return schedules.map((schedule, scheduleIndex) => ({
    ...schedule,
    days: scheduleIndex === index ? xor(schedule.days, [day]) : difference(schedule.days, [day]),
  }));
}

/** The new schedule takes the unscheduled days, or else the weekend from a full week. */
export function addSchedule(schedules: readonly Schedule[]): Schedule[] {
  const isFullWeek = schedules[0]?.days.length === weekdays.length;
  const days = isFullWeek ? WEEKEND : getUnscheduledDays(schedules);
  return [
    ...schedules.map((schedule) => ({ ...schedule, days: difference(schedule.days, days) })),
    { days, dayHours: schedules.at(-1)?.dayHours ?? DEFAULT_DAY_HOURS },
  ];
}

export function isAllDay({ open, close }: DayHours): boolean {
  return open === '00:00' && close === '24:00';
}

function toMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

export function findDayHoursError(dayHours: DayHours): 'sameTimes' | 'breakOutside' | undefined {
  const { open, close, breakStart, breakEnd } = dayHours;
  if (open === close) return 'sameTimes';
  if (!breakStart || !breakEnd) return undefined;
  const getOffset = (time: string): number =>
    toMinutes(time) - toMinutes(open) + (time < open ? MINUTES_PER_DAY : 0);
  const isInOrder =
    getOffset(breakStart) > 0 &&
    getOffset(breakStart) < getOffset(breakEnd) &&
    getOffset(breakEnd) < getOffset(close);
  return isInOrder ? undefined : 'breakOutside';
}

export function hasCustomHolidayHours(value: HoursDraft['holidayHours']): value is DayHours {
  return value !== null && typeof value === 'object';
}

export function isValidHoursDraft({ schedules, holidayHours }: HoursDraft): boolean {
  if (hasCustomHolidayHours(holidayHours) && findDayHoursError(holidayHours)) return false;
  return schedules.every(({ days, dayHours }) => days.length > 0 && !findDayHoursError(dayHours));
}
