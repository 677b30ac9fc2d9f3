import fc from 'fast-check';

import { weekdays } from '@/features/places/hoursFormat';

import {
  addSchedule,
  findDayHoursError,
  toggleDay,
  toHoursDraft,
  toPlaceHours,
} from './hoursDraft';

const dayShift = { open: '09:00', close: '18:00' };
const nightShift = { open: '18:00', close: '02:00' };
const noExceptions = { holidayHours: null, closureRules: [] };

test('a draft keeps every open day, day off and unknown day', () => {
  const weeklyHours = fc
    .dictionary(fc.constantFrom(...weekdays), fc.constantFrom(dayShift, nightShift, null))
    .filter((hours) => Object.values(hours).some(Boolean));

  fc.assert(
    fc.property(weeklyHours, (hours) => {
      expect(toPlaceHours(toHoursDraft({ hours, ...noExceptions })).hours).toEqual(hours);
    }),
    { seed: 1 },
  );
});

test('a draft without a schedule has unknown hours', () => {
  expect(toPlaceHours(toHoursDraft({ hours: null, ...noExceptions })).hours).toBeNull();
});

test('no sequence of toggles puts a day in two schedules', () => {
  const toggles = fc.array(fc.tuple(fc.nat(1), fc.constantFrom(...weekdays)));

  fc.assert(
    fc.property(toggles, (steps) => {
      const days = steps
        .reduce((draft, [index, day]) => toggleDay(draft, index, day), addSchedule(addSchedule([])))
        .flatMap((schedule) => schedule.days);
      expect(new Set(days).size).toBe(days.length);
    }),
    { seed: 1 },
  );
});

test('a second schedule takes the weekend from a full week', () => {
  expect(addSchedule(addSchedule([])).map(({ days }) => days)).toEqual([
    ['mon', 'tue', 'wed', 'thu', 'fri'],
    ['sat', 'sun'],
  ]);
});

test.each([
  [{ open: '00:00', close: '24:00' }, undefined],
  [{ ...nightShift, breakStart: '23:30', breakEnd: '00:30' }, undefined],
  [{ open: '09:00', close: '09:00' }, 'sameTimes'],
  [{ ...dayShift, breakStart: '08:00', breakEnd: '10:00' }, 'breakOutside'],
  [{ ...dayShift, breakStart: '14:00', breakEnd: '13:00' }, 'breakOutside'],
  [{ ...dayShift, breakStart: '17:00', breakEnd: '18:00' }, 'breakOutside'],
])('the error of %j is %s', (dayHours, expectedError) => {
  expect(findDayHoursError(dayHours)).toBe(expectedError);
});
