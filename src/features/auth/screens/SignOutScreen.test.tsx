import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSession } from '@/services/session/sessionStore';
import { fakeApi } from '@tests/fakeApi';
import { createFakeSecureStorage } from '@tests/fakeDeviceServices';
import { renderScreen } from '@tests/renderScreen';

import { DEVICE_SECRET_KEY } from '../deviceSecret';
import { SignOutScreen } from './SignOutScreen';

async function signOut(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Get a recovery code' }));
  await screen.findByText('AAAA-BBBB');
  fireEvent.press(screen.getByRole('button', { name: "I've saved it, sign out" }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
}

beforeEach(() => fakeApi.on('post', '/me/recovery-code', { recoveryCode: 'AAAA-BBBB' }));

test('deletes the secret and the session after showing the code', async () => {
  fakeApi.on('delete', '/auth/session', null);
  const secureStorage = createFakeSecureStorage({ [DEVICE_SECRET_KEY]: 'secret' });
  await renderScreen(SignOutScreen, { services: { secureStorage } });

  await signOut();

  await waitFor(() => expect(getSession()).toBeNull());
  expect(await secureStorage.getItem(DEVICE_SECRET_KEY)).toBeNull();
});

test('stays signed in when the server cannot revoke the session', async () => {
  fakeApi.disconnect('delete', '/auth/session');
  await renderScreen(SignOutScreen);

  await signOut();

  expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});

test('offers no sign-out when the code cannot be issued', async () => {
  fakeApi.fail('post', '/me/recovery-code');
  await renderScreen(SignOutScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Get a recovery code' }));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /sign out/i })).toBeNull();
});
