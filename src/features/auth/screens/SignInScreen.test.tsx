import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';

import { DEVICE_SECRET_KEY } from '../deviceSecret';
import { SignInScreen } from './SignInScreen';

async function failSignIn(buttonName: string): Promise<void> {
  fakeApi.disconnect('post', '/auth/session');
  await fireEventAsync.press(screen.getByRole('button', { name: buttonName }));
  await screen.findByText("Couldn't reach the server. Please try again.");
}

test('stores a 256-bit secret even when the server is unreachable', async () => {
  const { services } = await renderScreen(SignInScreen);

  await failSignIn('Get started');

  expect(await services.secureStorage.getItem(DEVICE_SECRET_KEY)).toMatch(/^[0-9a-f]{64}$/);
});

test('the retry banner sends the same secret again', async () => {
  await renderScreen(SignInScreen);
  await failSignIn('Get started');

  await failSignIn('Try again');

  const [firstRequest, secondRequest] = fakeApi.getRequests('post', '/auth/session');
  expect(secondRequest?.body.deviceSecret).toBe(firstRequest?.body.deviceSecret);
});

test.each([
  ['Terms of use', 'Terms'],
  ['Privacy policy', 'Privacy'],
])('links to "%s"', async (name, expectedRoute) => {
  const { navigate } = await renderScreen(SignInScreen);

  fireEvent.press(screen.getByRole('link', { name }));

  expect(navigate).toHaveBeenCalledWith(expectedRoute, undefined);
});
