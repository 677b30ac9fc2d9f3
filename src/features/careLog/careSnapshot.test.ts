import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { getSessionQueue } from '@/features/careQueue/sessionQueue';
import { persistOptions } from '@/services/api/persistOptions';
import { queryClient } from '@/services/api/queryClient';
import { endSession, startSession } from '@/services/session/sessionStore';
import {
  buildDog,
  buildEntry,
  buildMedication,
  setSeoulTime,
  stubDogs,
  stubLog,
  stubMedications,
} from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakePhotos } from '@tests/fakePhotos';

import { readCareSnapshot, refreshCareData } from './careSnapshot';

const photos = createFakePhotos();

beforeEach(async () => {
  setSeoulTime('23:00');
  stubDogs([buildDog()]);
  stubMedications([buildMedication()]);
  stubLog([buildEntry({ id: 'breakfast', type: 'meal' })]);
  await startSession({ token: 'token', userId: 'user' });
  await refreshCareData(photos);
});
afterEach(() => jest.useRealTimers());

test('lists stored and queued entries', async () => {
  const entry = buildEntry({ id: 'dinner', type: 'meal' });
  await getSessionQueue()!.enqueue({ kind: 'createEntry', entry }, photos);

  expect((await readCareSnapshot(new Date()))?.entries).toHaveLength(2);
});

test('lists the entries of every page', async () => {
  fakeApi.on('get', '/log', ({ query }) => ({
    items: [buildEntry({ id: query.cursor ?? 'first' })],
    nextCursor: query.cursor ? null : 'second',
    previousEntries: [],
  }));

  await refreshCareData(photos);

  expect((await readCareSnapshot(new Date()))?.entries).toHaveLength(2);
});

test('starts from zero after midnight', async () => {
  const snapshot = await readCareSnapshot(new Date('2027-01-14T00:05:00+09:00'));

  expect(snapshot?.entries).toEqual([]);
});

test('restores the persisted cache in a headless task', async () => {
  jest.mocked(persistOptions.persister.persistClient).mockRestore();
  await persistQueryClientSave({ queryClient, ...persistOptions });
  queryClient.clear();

  expect((await readCareSnapshot(new Date()))?.slots).toHaveLength(1);
});

test('is null, not free of doses, while the medications have not been fetched', async () => {
  queryClient.removeQueries({ queryKey: ['get', '/medications'] });

  expect(await readCareSnapshot(new Date())).toBeNull();
});

test('dates a log that has not been fetched to the start of the day', async () => {
  queryClient.removeQueries({ queryKey: ['get', '/log'] });

  const snapshot = await readCareSnapshot(new Date());

  expect(snapshot?.updatedAt).toBe(Date.parse('2027-01-13T00:00:00+09:00'));
});

test('is null after sign-out', async () => {
  await endSession();

  expect(await readCareSnapshot(new Date())).toBeNull();
});
