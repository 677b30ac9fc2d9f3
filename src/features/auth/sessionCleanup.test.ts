import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { httpClient } from '@/services/api/client';
import type { DeviceServices } from '@/services/device/deviceServices';
import { startSession } from '@/services/session/sessionStore';
import { fakeApi } from '@tests/fakeApi';
import { createFakeDeviceServices } from '@tests/fakeDeviceServices';

import { deleteAccount, signOut } from './authentication';
import { registerSessionCleanup } from './sessionCleanup';

let services: DeviceServices;
let unsubscribe: () => void;

async function receiveUnauthorized(): Promise<void> {
  fakeApi.fail('get', '/me', 401, 'unauthorized');
  await Promise.allSettled([httpClient.GET('/me')]);
}

beforeEach(async () => {
  fakeApi.on('delete', '/auth/session', null);
  fakeApi.on('delete', '/me', null);
  services = createFakeDeviceServices();
  unsubscribe = registerSessionCleanup(services);
  await startSession({ token: 'first-token', userId: 'first-user' });
});

afterEach(() => unsubscribe());

test('sign-in cancels no reminders', () => {
  expect(services.notifications.replaceReminders).not.toHaveBeenCalled();
});

describe.each([
  ['sign-out', signOut],
  ['account deletion', deleteAccount],
  ['a 401', receiveUnauthorized],
])('%s', (_cause, triggerSessionEnd) => {
  test('cancels the medication reminders', async () => {
    await triggerSessionEnd(services);

    expect(services.notifications.replaceReminders).toHaveBeenLastCalledWith([]);
  });

  test('dismisses the delivered notifications', async () => {
    await triggerSessionEnd(services);

    expect(services.notifications.dismissAll).toHaveBeenCalled();
  });

  test('deletes the cached photos', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

    await triggerSessionEnd(services);

    expect(clearDiskCache).toHaveBeenCalled();
  });

  test('deletes the downloaded flyer', async () => {
    await triggerSessionEnd(services);

    expect(services.sharing.deleteDownloads).toHaveBeenCalled();
  });

  test('deletes the saved map tiles', async () => {
    await triggerSessionEnd(services);

    expect(services.deleteMapTiles).toHaveBeenCalled();
  });

  test('deletes the list of viewed places', async () => {
    await AsyncStorage.setItem('placeViews', '{"2027-01-13":["maru"]}');

    await triggerSessionEnd(services);

    await waitFor(async () => expect(await AsyncStorage.getItem('placeViews')).toBeNull());
  });
});
