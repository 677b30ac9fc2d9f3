import fc from 'fast-check';

import { getEventPhase, getRemainingTime } from './eventPhase';

const event = { startsAt: '2027-01-10T00:00:00+09:00', endsAt: '2027-01-20T00:00:00+09:00' };

test.each([
  ['2027-01-09T14:59:59Z', 'upcoming'],
  ['2027-01-09T15:00:00Z', 'running'],
  ['2027-01-19T14:59:59Z', 'running'],
  ['2027-01-19T15:00:00Z', 'ended'],
])('at %s the event is %s', (time, expectedPhase) => {
  expect(getEventPhase(event, new Date(time))).toBe(expectedPhase);
});

test('the units add up to the remaining time', () => {
  const property = fc.property(fc.integer({ min: 1, max: 1e8 }), (totalSeconds) => {
    const currentTime = new Date(Date.parse(event.endsAt) - totalSeconds * 1000);

    const { days, hours, minutes, seconds } = getRemainingTime(event.endsAt, currentTime);

    expect(((days * 24 + hours) * 60 + minutes) * 60 + seconds).toBe(totalSeconds);
  });
  fc.assert(property, { seed: 1 });
});
