import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';

import { RecoveryCodeScreen } from './RecoveryCodeScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const recoveryCode = 'AAAA-BBBB-CCCC-DDDD-EEEE-FFFF-GGGG';

beforeEach(() => fakeApi.on('post', '/me/recovery-code', { recoveryCode }));

test('opening the screen leaves the previous code valid', async () => {
  await renderScreen(RecoveryCodeScreen);

  expect(screen.getByText('Getting a new code cancels your previous one.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/me/recovery-code')).toEqual([]);
});

test('copies the whole code', async () => {
  await renderScreen(RecoveryCodeScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Get a recovery code' }));

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Copy' }));

  expect(setStringAsync).toHaveBeenCalledWith(recoveryCode);
});

test('shares the whole code', async () => {
  const { services } = await renderScreen(RecoveryCodeScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Get a recovery code' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(recoveryCode);
});
