import type { CareData, StatusData, StatusSlot } from '@/features/liveStatus/statusData';

import { buildForecast, NOON } from './forecast';

/** `time` is HH:MM in Seoul on the tests' day, or `dayOffset` days later. */
export function createTime(time: string, dayOffset = 0): Date {
  return new Date(`2027-01-${13 + dayOffset}T${time}:00+09:00`);
}

export function buildEntry(
  type: CareData['entries'][number]['type'],
  time: string,
  overrides: Partial<CareData['entries'][number]> = {},
): CareData['entries'][number] {
  const at = createTime(time).toISOString();
  return { dogId: 'koko', type, at, authorNickname: 'Mina', photoUrl: null, ...overrides };
}

export function buildSlot(name: string, scheduledAt: Date, givenTimes: string[] = []): StatusSlot {
  return {
    dog: { id: 'koko', name: 'Koko' },
    medication: { name },
    scheduledAt: scheduledAt.toISOString(),
    dueUntil: new Date(scheduledAt.getTime() + 12 * 60 * 60 * 1000).toISOString(),
    doses: givenTimes.map((time) => ({
      at: createTime(time).toISOString(),
      giverNickname: 'Mina',
    })),
  };
}

export function buildCare(overrides: Partial<CareData> = {}): CareData {
  return {
    updatedAt: createTime('12:05').getTime(),
    dogs: [{ id: 'koko', name: 'Koko', photoUrl: null }],
    entries: [buildEntry('pee', '11:40'), buildEntry('pee', '09:00'), buildEntry('meal', '08:00')],
    slots: [
      buildSlot('Joint chew', createTime('08:00'), ['08:05']),
      buildSlot('Heartgard', createTime('19:00')),
    ],
    ...overrides,
  };
}

export function buildStatusData(overrides: Partial<StatusData> = {}): StatusData {
  return {
    isSignedIn: true,
    care: buildCare(),
    weather: { updatedAt: Date.parse(NOON), forecast: buildForecast() },
    areaName: 'Seongsu',
    image: { uri: 'file:///photo.png', smallUri: 'file:///small.png' },
    ...overrides,
  };
}

/** Each case's data, and text that each widget must then draw. */
export const widgetCases = [
  {
    state: 'full',
    data: buildStatusData(),
    texts: {
      DailyLog: ['Koko', 'Pee', '2', '11:40 Mina', 'As of 12:05'],
      HourlyWeather: ['Seongsu', '17:00', '20°', '10%', 'KMA · As of 12:00'],
      WalkStatus: ['Good to walk', 'Best 17:00–20:00', 'As of 12:00'],
      Medication: ['Joint chew', '08:05 Mina', 'Heartgard', 'Due 19:00'],
    },
  },
  {
    state: 'empty',
    data: buildStatusData({ care: buildCare({ entries: [], slots: [] }), weather: null }),
    texts: {
      DailyLog: ['0', 'No entries yet'],
      HourlyWeather: ['Open Sallang to refresh'],
      WalkStatus: ['Open Sallang to refresh'],
      Medication: ['No medication today'],
    },
  },
  {
    state: 'no dog',
    data: buildStatusData({ care: buildCare({ dogs: [], entries: [], slots: [] }) }),
    texts: {
      DailyLog: ['Add your dog to see it here'],
      HourlyWeather: ['20°'],
      WalkStatus: ['Good to walk'],
      Medication: ['Add your dog to see it here'],
    },
  },
  {
    state: 'signed out',
    data: buildStatusData({ isSignedIn: false, care: null, weather: null }),
    texts: {
      DailyLog: ['Open Sallang to sign in'],
      HourlyWeather: ['Open Sallang to sign in'],
      WalkStatus: ['Open Sallang to sign in'],
      Medication: ['Open Sallang to sign in'],
    },
  },
].flatMap(({ state, data, texts }) =>
  Object.entries(texts).map(([name, expectedTexts]) => ({
    state,
    data,
    name: name as keyof typeof texts,
    expectedTexts,
  })),
);
