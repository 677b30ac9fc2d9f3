import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { buildProfile } from '@tests/profile';
import { renderScreen } from '@tests/renderScreen';

import { EditNicknameScreen } from './EditNicknameScreen';

function submitNickname(nickname: string): void {
  fireEvent.changeText(screen.getByLabelText('Nickname'), nickname);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('saves the trimmed nickname and closes', async () => {
  fakeApi.on('post', '/me/nickname', ({ body }) => buildProfile({ nickname: body.nickname }));
  const { isClosed } = await renderScreen(EditNicknameScreen);

  submitNickname(' 루비언니 ');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('post', '/me/nickname')[0]?.body).toEqual({ nickname: '루비언니' });
});

test.each([
  ['가', 'Enter at least 2 characters'],
  ['가'.repeat(13), 'Enter at most 12 characters'],
])('rejects the length of %s', async (nickname, expectedMessage) => {
  await renderScreen(EditNicknameScreen);

  submitNickname(nickname);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('says that a nickname is taken', async () => {
  fakeApi.fail('post', '/me/nickname', 409, 'nickname_taken');
  await renderScreen(EditNicknameScreen);

  submitNickname('루비언니');

  expect(await screen.findByText('That nickname is taken')).toBeOnTheScreen();
});

test("shows the server's validation error on the field", async () => {
  fakeApi.on('post', '/me/nickname', () =>
    createValidationResponse('nickname', 'string_too_short', { min_length: 2 }),
  );
  await renderScreen(EditNicknameScreen);

  submitNickname('가\u200b');

  expect(await screen.findByText('Enter at least 2 characters')).toBeOnTheScreen();
});

test('keeps the typed nickname when offline', async () => {
  await renderScreen(EditNicknameScreen);
  act(() => onlineManager.setOnline(false));

  submitNickname('루비언니');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('루비언니');
});
