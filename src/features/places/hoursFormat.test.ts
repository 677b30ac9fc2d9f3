import { formatClosureRules, formatDaySchedule, getWeekdaySchedule } from './hoursFormat';

test.each([
  ['mon', '24 hours'],
  ['tue', '11:00–21:00\nBreak 15:00–17:00'],
  ['fri', '18:00–02:00 next day'],
  ['sat', 'Unknown'],
  ['sun', 'Day off'],
] as const)('formats the hours of %s as "%s"', (weekday, expectedText) => {
  const hours = {
    mon: { open: '00:00', close: '24:00' },
    tue: { open: '11:00', close: '21:00', breakStart: '15:00', breakEnd: '17:00' },
    fri: { open: '18:00', close: '02:00' },
    sat: null,
  };

  expect(formatDaySchedule(getWeekdaySchedule(hours, weekday))).toBe(expectedText);
});

test('the closures of one weekday share a line, with the last week at its end', () => {
  const lines = formatClosureRules([
    { kind: 'holiday', holiday: 'chuseok' },
    { kind: 'monthly', weekday: 'mon', week: -1 },
    { kind: 'monthly', weekday: 'mon', week: 2 },
  ]);

  expect(lines).toEqual(['Closed the 2nd, last Mon of each month', 'Closed on Chuseok']);
});
