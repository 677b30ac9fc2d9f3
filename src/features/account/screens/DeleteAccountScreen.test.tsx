import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { DEVICE_SECRET_KEY } from '@/features/auth/deviceSecret';
import { getSessionQueue } from '@/features/careQueue/sessionQueue';
import { getSession } from '@/services/session/sessionStore';
import { buildDog, buildEntry, stubDogs } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakeSecureStorage } from '@tests/fakeDeviceServices';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { DeleteAccountScreen } from './DeleteAccountScreen';

async function confirmDeletion(): Promise<void> {
  await pressControl('Delete my account');
  await pressControl('Delete');
}

beforeEach(() => fakeApi.on('delete', '/me', null));

test('says what happens to each dog', async () => {
  stubDogs([buildDog(), buildDog({ id: 'ruby', name: 'Ruby', memberCount: 2 })]);

  await renderScreen(DeleteAccountScreen);

  expect(await screen.findByText("Koko's profile, log and medications")).toBeOnTheScreen();
  expect(screen.getByText(/Ruby passes to the longest-standing carer/)).toBeOnTheScreen();
});

test('cancelling deletes nothing', async () => {
  await renderScreen(DeleteAccountScreen);

  await pressControl('Delete my account');
  await pressControl('Cancel');

  expect(fakeApi.getRequests('delete', '/me')).toEqual([]);
});

test('deletes the secret and the session', async () => {
  const secureStorage = createFakeSecureStorage({ [DEVICE_SECRET_KEY]: 'secret' });
  await renderScreen(DeleteAccountScreen, { services: { secureStorage } });

  await confirmDeletion();

  await waitFor(() => expect(getSession()).toBeNull());
  expect(await secureStorage.getItem(DEVICE_SECRET_KEY)).toBeNull();
});

test('deletes the unsent log entries and their photos', async () => {
  const { services } = await renderScreen(DeleteAccountScreen);
  const entry = buildEntry({ type: 'photo', photoUrl: 'file:///documents/dog.jpg' });
  await getSessionQueue()?.enqueue({ kind: 'createEntry', entry }, services.photos);

  await confirmDeletion();

  await waitFor(() =>
    expect(services.photos.deletePersistedPhoto).toHaveBeenCalledWith(entry.photoUrl),
  );
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('stays signed in when the server cannot be reached', async () => {
  fakeApi.disconnect('delete', '/me');
  await renderScreen(DeleteAccountScreen);

  await confirmDeletion();

  expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});
