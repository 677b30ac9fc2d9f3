import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSession } from '@/services/session/sessionStore';
import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { buildProfile } from '@tests/profile';
import { renderScreen } from '@tests/renderScreen';

import { AccountRecoveryScreen } from './AccountRecoveryScreen';

function submitCode(): void {
  fireEvent.changeText(screen.getByLabelText('Recovery code'), 'AAAA-BBBB');
  fireEvent.press(screen.getByRole('button', { name: 'Recover account' }));
}

beforeEach(() => {
  fakeApi.on('post', '/auth/recovery', { token: 'recovered-token', recoveryCode: 'CCCC-DDDD' });
  fakeApi.on('get', '/me', buildProfile());
});

test('shows the replacement code, then signs in', async () => {
  await renderScreen(AccountRecoveryScreen);
  submitCode();
  expect(await screen.findByText('CCCC-DDDD')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: "I've saved it" }));

  await waitFor(() => expect(getSession()?.token).toBe('recovered-token'));
});

test('going back does not discard the replacement code', async () => {
  const { goBack, isClosed } = await renderScreen(AccountRecoveryScreen);
  submitCode();
  await screen.findByText('CCCC-DDDD');

  act(goBack);

  expect(isClosed()).toBe(false);
});

test('shows a wrong code on the field', async () => {
  fakeApi.on('post', '/auth/recovery', () =>
    createValidationResponse('recoveryCode', 'invalid_recovery_code'),
  );
  await renderScreen(AccountRecoveryScreen);

  submitCode();

  expect(await screen.findByText('That code is wrong or was already used')).toBeOnTheScreen();
});

test('keeps the typed code when rate-limited', async () => {
  fakeApi.fail('post', '/auth/recovery', 429, 'rate_limited');
  await renderScreen(AccountRecoveryScreen);

  submitCode();

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('AAAA-BBBB');
});
