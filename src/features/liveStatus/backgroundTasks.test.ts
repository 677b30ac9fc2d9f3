import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { buildDog, setSeoulTime, stubDogs } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakeDeviceServices, SEONGSU } from '@tests/fakeDeviceServices';
import { createFakeLiveStatus } from '@tests/fakeLiveStatus';
import { buildForecast } from '@tests/forecast';

import { persistOptions } from '@/services/api/persistOptions';
import { queryClient } from '@/services/api/queryClient';
import type { BackgroundTasks } from '@/services/device/liveStatus/liveStatusService';
import type { Snapshot } from '@/services/device/liveStatus/snapshot';
import { endSession, restoreSession, startSession } from '@/services/session/sessionStore';

import { registerWidgetTasks } from './backgroundTasks';
import { saveState } from './storedState';

const liveStatus = createFakeLiveStatus();
const services = { ...createFakeDeviceServices(), liveStatus };
let tasks: BackgroundTasks;

function getWidgets(): Snapshot['widgets'] {
  return liveStatus.publishTimeline.mock.lastCall![0][0]!.widgets;
}

function stubEntry(type: 'pee' | 'photo', photoUrl: string | null = null): void {
  const entry = { id: 'entry', dogId: 'koko', type, at: new Date().toISOString(), value: null };
  const items = [{ ...entry, photoUrl, authorId: 'mina', authorNickname: 'Mina' }];
  fakeApi.on('get', '/log', { items, nextCursor: null, previousEntries: [] });
}

beforeAll(() => {
  registerWidgetTasks(services);
  tasks = liveStatus.registerBackgroundTasks.mock.calls[0]![0];
});

beforeEach(async () => {
  setSeoulTime('12:00');
  await tasks.redraw();
  await restoreSession(services.secureStorage);
  await startSession({ token: 'test-token', userId: 'user' });
  await saveState({ coordinate: SEONGSU, areaName: 'Seongsu' });
  stubDogs([buildDog()]);
  stubEntry('pee');
  fakeApi.on('get', '/medications', { items: [], nextCursor: null });
  fakeApi.on('get', '/forecast', buildForecast());
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test("a refresh draws a teammate's entry and the weather", async () => {
  await tasks.refresh();

  expect(getWidgets().DailyLog.description).toContain('Pee 1');
  expect(getWidgets().WalkStatus.title).toBe('Good to walk');
});

test('a refresh without a connection draws the stored data', async () => {
  await tasks.refresh();
  fakeApi.disconnect('get', '/forecast');
  fakeApi.disconnect('get', '/log');

  await tasks.refresh();

  expect(getWidgets().DailyLog.description).toContain('Pee 1');
  expect(getWidgets().WalkStatus.title).toBe('Good to walk');
});

test("a new process draws the previous task's data", async () => {
  jest.mocked(persistOptions.persister.persistClient).mockRestore();
  await tasks.refresh();
  queryClient.clear();

  await tasks.redraw();

  expect(getWidgets().DailyLog.description).toContain('Pee 1');
});

test('offline on the next day, the counts are zero and the age is that of the last fetch', async () => {
  await tasks.refresh();
  setSeoulTime('12:00', '2027-01-14');

  await tasks.redraw();

  expect(getWidgets().DailyLog.description).toContain('Pee 0');
  expect(getWidgets().DailyLog.age).toBe('As of Jan 13, 12:00');
});

test('simultaneous refreshes fetch once', async () => {
  await Promise.all([tasks.refresh(), tasks.refresh()]);

  expect(fakeApi.getRequests('get', '/forecast')).toHaveLength(1);
});

test('a private photo is downloaded once, with the token', async () => {
  stubEntry('photo', '/media/private/a.jpg');

  await tasks.refresh();
  await tasks.refresh();

  expect(liveStatus.prepareImage.mock.calls).toEqual([
    [expect.objectContaining({ headers: { Authorization: 'Bearer test-token' } })],
  ]);
});

test('a photo that cannot be downloaded leaves the previous image', async () => {
  stubEntry('photo', '/media/private/a.jpg');
  liveStatus.prepareImage.mockRejectedValueOnce(new Error('Download failed'));

  await tasks.refresh();

  expect(getWidgets().DailyLog.body).toMatchObject({ kind: 'dailyLog', imageUri: 'mascot' });
});

test('signing out clears the widgets, the photo, the status and the stored data', async () => {
  stubEntry('photo', '/media/private/a.jpg');
  await saveState({ isLiveStatusOn: true });
  await tasks.refresh();

  await endSession();

  await waitFor(() => expect(liveStatus.hideStatus).toHaveBeenCalled());
  expect(JSON.stringify(getWidgets())).not.toMatch(/Koko|Seongsu|private/);
  expect(liveStatus.pruneImages).toHaveBeenLastCalledWith({ uri: 'mascot', smallUri: 'mascot' });
  expect(await AsyncStorage.getItem('liveStatus')).not.toMatch(/Seongsu|isLiveStatusOn":true/);
});
