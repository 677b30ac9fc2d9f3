import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { getSessionQueue } from '@/features/careQueue/sessionQueue';
import { queryClient } from '@/services/api/queryClient';
import { startSession } from '@/services/session/sessionStore';
import { buildEntry } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakeDeviceServices } from '@tests/fakeDeviceServices';
import { buildProfile } from '@tests/profile';

import { signOut } from './authentication';
import { cacheProfile } from './queries';

beforeEach(async () => {
  fakeApi.on('delete', '/auth/session', null);
  await startSession({ token: 'first-token', userId: 'first-user' });
});

test('sign-out empties the query cache, in memory and on disk', async () => {
  cacheProfile(buildProfile());
  await AsyncStorage.setItem('queryCache', '{}');

  await signOut(createFakeDeviceServices());

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await AsyncStorage.getItem('queryCache')).toBeNull();
});

test('sign-out deletes the cached photos', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  await signOut(createFakeDeviceServices());

  expect(clearDiskCache).toHaveBeenCalled();
});

test('sign-out dismisses the delivered notifications', async () => {
  const services = createFakeDeviceServices();

  await signOut(services);

  expect(services.notifications.dismissAll).toHaveBeenCalled();
});

test("the next account does not get the previous one's unsent entries", async () => {
  const services = createFakeDeviceServices();
  await getSessionQueue()?.enqueue({ kind: 'createEntry', entry: buildEntry() }, services.photos);
  await signOut(services);

  await startSession({ token: 'second-token', userId: 'second-user' });
  await getSessionQueue()?.load();

  expect(getSessionQueue()?.getItems()).toEqual([]);
});
