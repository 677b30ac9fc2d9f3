import type { LogEntry } from '@/features/careLog/entryTypes';
import type { Dog } from '@/features/dogs/queries';
import type { Dose, Medication } from '@/features/medications/queries';
import type { Schemas } from '@/services/api/client';
import { getSeoulDay } from '@/utils/seoulTime';

import { fakeApi } from './fakeApi';
import { buildProfile } from './profile';

const { id: USER_ID, nickname: USER_NICKNAME } = buildProfile();

/** Freezes only `Date`, at a time on 2027-01-13 in Seoul unless `day` says otherwise. */
export function setSeoulTime(time: string, day = '2027-01-13'): void {
  jest.useFakeTimers({
    now: new Date(`${day}T${time}:00+09:00`),
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'performance',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  });
}

export function buildDog(overrides: Partial<Dog> = {}): Dog {
  return {
    id: 'koko',
    name: 'Koko',
    size: 'small',
    breed: null,
    birthday: null,
    weightKg: null,
    photoUrl: null,
    role: 'owner',
    memberCount: 1,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: 'entry',
    dogId: 'koko',
    type: 'pee',
    at: '2027-01-13T11:00:00+09:00',
    value: null,
    photoUrl: null,
    authorId: USER_ID,
    authorNickname: USER_NICKNAME,
    ...overrides,
  };
}

/** A teammate's dose for the 08:00 slot. */
export function buildDose(overrides: Partial<Dose> = {}): Dose {
  return {
    id: 'dose',
    medicationId: 'supplement',
    scheduledAt: '2027-01-13T08:00:00+09:00',
    at: '2027-01-13T08:05:00+09:00',
    givenBy: 'teammate',
    giverNickname: 'Mina',
    ...overrides,
  };
}

export function buildSlot(overrides: Partial<Schemas['Slot']> = {}): Schemas['Slot'] {
  return {
    scheduledAt: '2027-01-13T08:00:00+09:00',
    dueUntil: '2027-01-13T20:00:00+09:00',
    doses: [],
    ...overrides,
  };
}

export function buildMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    id: 'supplement',
    dogId: 'koko',
    name: 'Supplement',
    dose: '1 tablet',
    times: ['08:00'],
    intervalUnit: 'day',
    intervalCount: 1,
    startDate: '2027-01-01',
    endDate: null,
    active: true,
    slots: [buildSlot()],
    ...overrides,
  };
}

export function stubDogs(dogs: Dog[]): void {
  fakeApi.on('get', '/dogs', { items: dogs, nextCursor: null });
}

export function stubMedications(medications: Medication[]): void {
  fakeApi.on('get', '/medications', { items: medications, nextCursor: null });
}

/** Serves the log routes from the returned map, which keeps the order of arrival. */
export function stubLog(initialEntries: LogEntry[] = []): Map<string, LogEntry> {
  const entries = new Map(initialEntries.map((entry) => [entry.id, entry]));
  fakeApi.on('get', '/log', ({ query }) => ({
    items: [...entries.values()].filter(({ at }) => getSeoulDay(at) === query.date).reverse(),
    nextCursor: null,
    previousEntries: [],
  }));
  fakeApi.on('post', '/log', ({ body }) => {
    const entry = entries.get(body.id!) ?? buildEntry(body);
    entries.set(entry.id, entry);
    return entry;
  });
  fakeApi.on('put', '/log/{entry_id}', ({ body, pathParams }) => {
    const entry = buildEntry({ ...entries.get(pathParams.entry_id!), ...body });
    entries.set(entry.id, entry);
    return entry;
  });
  fakeApi.on('delete', '/log/{entry_id}', ({ pathParams }) => {
    entries.delete(pathParams.entry_id!);
    return null;
  });
  return entries;
}
