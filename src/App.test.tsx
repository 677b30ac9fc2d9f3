import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEVICE_SECRET_KEY } from '@/features/auth/deviceSecret';
import { invalidateRoutes } from '@/services/api/queryClient';
import { fakeApi } from '@tests/fakeApi';
import { createFakeSecureStorage } from '@tests/fakeDeviceServices';
import { buildProfile } from '@tests/profile';
import { renderApp } from '@tests/renderApp';

async function signIn(): Promise<void> {
  fakeApi.on('post', '/auth/session', { token: 'new-token' });
  fireEvent.press(await screen.findByRole('button', { name: 'Get started' }));
}

test('a stored session opens the tabs', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('tab', { name: 'My' }));

  expect(screen.getByRole('tab', { name: 'My' })).toBeSelected();
});

test('a new account is asked for a nickname, then offered a recovery code', async () => {
  fakeApi.on('post', '/me/nickname', ({ body }) => buildProfile({ nickname: body.nickname }));
  await renderApp({ isSignedIn: false, profile: { nickname: null } });
  await signIn();

  fireEvent.changeText(await screen.findByLabelText('Nickname'), '코코엄마');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(await screen.findByRole('button', { name: 'Get a recovery code' })).toBeOnTheScreen();
});

test('a 401 returns to sign-in and keeps the device secret', async () => {
  const secureStorage = createFakeSecureStorage({ [DEVICE_SECRET_KEY]: 'secret' });
  await renderApp({ services: { secureStorage } });
  await screen.findByRole('tab', { name: 'My' });

  fakeApi.fail('get', '/me', 401, 'unauthorized');
  await act(() => invalidateRoutes('/me'));

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(await secureStorage.getItem('session')).toBeNull();
  expect(await secureStorage.getItem(DEVICE_SECRET_KEY)).toBe('secret');
});

test("tells the server the app's language when the profile has another", async () => {
  fakeApi.on('patch', '/me', buildProfile({ language: 'en' }));

  await renderApp({ profile: { language: 'ko' } });

  await waitFor(() =>
    expect(fakeApi.getRequests('patch', '/me')[0]?.body).toEqual({ language: 'en' }),
  );
});
