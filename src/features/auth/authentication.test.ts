import AsyncStorage from '@react-native-async-storage/async-storage';

import { getSessionQueue } from '@/features/careQueue/sessionQueue';
import { queryClient } from '@/services/api/queryClient';
import { startSession } from '@/services/session/sessionStore';
import { buildEntry } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakeDeviceServices } from '@tests/fakeDeviceServices';
import { buildProfile } from '@tests/profile';

import { signInWithToken, signOut } from './authentication';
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

test('the next account does not get a response that arrived after sign-out', async () => {
  fakeApi.on('get', '/me', buildProfile());
  await signOut(createFakeDeviceServices());
  queryClient.setQueryData(['get', '/dogs'], { items: [] });

  await signInWithToken('second-token');

  expect(queryClient.getQueryData(['get', '/dogs'])).toBeUndefined();
});

test("the next account does not get the previous one's unsent entries", async () => {
  const services = createFakeDeviceServices();
  await getSessionQueue()?.enqueue({ kind: 'createEntry', entry: buildEntry() }, services.photos);
  await signOut(services);

  await startSession({ token: 'second-token', userId: 'second-user' });
  await getSessionQueue()?.load();

  expect(getSessionQueue()?.getItems()).toEqual([]);
});
