import { buildForecast } from '@tests/forecast';
import {
  buildCare,
  buildEntry,
  buildSlot,
  buildStatusData,
  createTime,
  widgetCases,
} from '@tests/statusData';
import fc from 'fast-check';

import { formatInSeoul } from '@/utils/seoulTime';

import { buildSnapshot, buildTimeline } from './snapshot';
import { findPhotoUrl, selectDog, type StatusSlot } from './statusData';

const TIME = createTime('12:08');
const dogs = ['Koko', 'Ruby', 'Bori'].map((name) => ({
  id: name.toLowerCase(),
  name,
  photoUrl: `/media/${name}.jpg`,
}));

function describeMedication(slots: StatusSlot[], time: Date): string {
  const data = buildStatusData({ care: buildCare({ slots }) });
  return buildSnapshot(data, time).widgets.Medication.description;
}

function listLeafValues(value: unknown): unknown[] {
  return typeof value === 'object' && value
    ? Object.values(value).flatMap(listLeafValues)
    : [value];
}

describe('a 23:00 snapshot with 2 meals, drawn at 00:05', () => {
  const entries = [buildEntry('meal', '18:00'), buildEntry('meal', '08:00')];
  const care = buildCare({ entries, updatedAt: createTime('23:00').getTime() });
  const snapshot = buildSnapshot(buildStatusData({ care }), createTime('00:05', 1));

  test('has 0 meals', () => {
    expect(snapshot.widgets.DailyLog.description).toContain('Meal 0');
    expect(snapshot.live?.values.mealCount).toBe(0);
  });

  test('gives its age with the date', () => {
    expect(snapshot.widgets.DailyLog.age).toBe('As of Jan 13, 23:00');
  });
});

test('the timeline has entries for a dose and for midnight in Seoul', () => {
  const care = buildCare({ slots: [buildSlot('Heartgard', createTime('19:30'))] });

  const times = buildTimeline(buildStatusData({ care }), TIME).map(({ time }) =>
    formatInSeoul(time, 'd HH:mm'),
  );

  expect(times.slice(0, 2)).toEqual(['13 12:08', '13 13:00']);
  expect(times).toEqual(expect.arrayContaining(['13 19:30', '14 00:00']));
});

test("the timeline's last entry shows nothing that could be out of date", () => {
  const { widgets } = buildTimeline(buildStatusData(), TIME).at(-1)!;

  expect(widgets.DailyLog.description).toContain('Pee 0');
  expect(widgets.WalkStatus.description).toContain('Open Sallang to refresh');
  expect(widgets.Medication.description).toContain('Open Sallang to refresh');
});

test('the hourly weather starts at the current hour', () => {
  const { description } = buildSnapshot(buildStatusData(), createTime('15:00')).widgets
    .HourlyWeather;

  expect(description).toMatch(/^Seongsu, 15:00 Clear 20° 10%/);
});

test('a null probability is a dash', () => {
  const forecast = buildForecast({ precipitationProbability: null });
  const data = buildStatusData({ weather: { forecast, updatedAt: TIME.getTime() } });

  expect(buildSnapshot(data, TIME).widgets.HourlyWeather.description).toContain('20° –');
});

test("the live status has the server's observation time, then the hour's forecast", () => {
  const getWeather = (time: string): unknown =>
    buildSnapshot(buildStatusData(), createTime(time)).live?.values.weather;

  expect(getWeather('13:30')).toMatchObject({ temperature: 19, time: '12:00', isObserved: true });
  expect(getWeather('14:30')).toMatchObject({ temperature: 20, time: '14:00', isObserved: false });
});

test.each([
  [[], 'Not given, due 08:00'],
  [['08:05'], '08:05 Mina'],
  [['08:05', '08:10'], 'Given 2 times: check'],
])('a slot with doses at %j reads "%s"', (givenTimes, expectedText) => {
  const slot = buildSlot('Joint chew', createTime('08:00'), givenTimes);

  expect(describeMedication([slot], TIME)).toContain(expectedText);
});

test("last night's dose stays after midnight, with its date", () => {
  const slots = [buildSlot('Heartgard', createTime('23:00'))];

  expect(describeMedication(slots, createTime('00:20', 1))).toContain(
    'Not given, due Jan 13, 23:00',
  );
});

test("last night's dose leaves once it is no longer due", () => {
  const slots = [buildSlot('Heartgard', createTime('23:00'))];

  expect(describeMedication(slots, createTime('11:00', 1))).toContain('No medication today');
});

test("yesterday's dose that was given today is listed", () => {
  const slots = [buildSlot('Heartgard', createTime('23:00', -1), ['00:10'])];

  expect(describeMedication(slots, TIME)).toContain('Heartgard 00:10 Mina');
});

test('given doses are omitted first when the rows do not fit', () => {
  const slots = [
    buildSlot('A', createTime('08:00'), ['08:05']),
    ...['B', 'C', 'D'].map((name) => buildSlot(name, createTime('19:00'))),
  ];

  expect(describeMedication(slots, TIME)).toMatch(/^Today's medication · 1 more, B Due 19:00, C/);
});

test.each([
  [2, "Koko·Ruby's day"],
  [3, "Koko +2's day"],
])('%d dogs are titled "%s"', (dogCount, expectedTitle) => {
  const data = buildStatusData({ care: buildCare({ dogs: dogs.slice(0, dogCount) }) });

  expect(buildSnapshot(data, TIME).live?.appearance.title).toBe(expectedTitle);
});

test("selecting a dog leaves out the others' entries", () => {
  expect(selectDog(buildCare({ dogs }), 'ruby')).toMatchObject({ dogs: [dogs[1]], entries: [] });
});

test("the latest entry's photo comes before a profile photo", () => {
  const entries = [
    buildEntry('pee', '11:00'),
    buildEntry('photo', '10:00', { photoUrl: '/media/private/new.jpg' }),
  ];

  expect(findPhotoUrl(buildCare({ dogs, entries }))).toBe('/media/private/new.jpg');
  expect(findPhotoUrl(buildCare({ dogs }))).toBe('/media/Koko.jpg');
});

test('widget content never holds null or undefined, which would crash iOS', () => {
  const caseData = fc.constantFrom(...widgetCases.map(({ data }) => data));
  const times = fc.date({ min: TIME, max: createTime('12:00', 9), noInvalidDate: true });

  fc.assert(
    fc.property(caseData, times, (data, time) => {
      const { widgets } = buildSnapshot({ ...data, areaName: null }, time);
      expect(listLeafValues(widgets).filter((value) => value == null)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test("the appearance with the longest names leaves room within the server's limit", () => {
  const longDogs = dogs.slice(0, 2).map((dog) => ({ ...dog, name: '🐕‍🦺'.repeat(20) }));
  const uri = `file:///${'a'.repeat(160)}.png`;
  const data = buildStatusData({
    care: buildCare({ dogs: longDogs }),
    image: { uri, smallUri: uri },
  });

  const json = JSON.stringify(buildSnapshot(data, TIME).live?.appearance);

  const escapedJson = json.replace(/[^ -~]/g, '\\u0000');
  expect(JSON.stringify(escapedJson).length).toBeLessThan(3000);
});
