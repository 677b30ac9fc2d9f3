import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';

import { BlockedUsersScreen } from './BlockedUsersScreen';

test('unblocking removes the user from the list', async () => {
  const block = { id: 'b', userId: 'u', nickname: '두부아빠', createdAt: '2027-01-01T00:00:00Z' };
  fakeApi.on('get', '/me/blocks', { items: [block], nextCursor: null });
  fakeApi.on('delete', '/me/blocks/{user_id}', null);
  await renderScreen(BlockedUsersScreen);
  const unblockButton = await screen.findByRole('button', { name: 'Unblock 두부아빠' });
  fakeApi.on('get', '/me/blocks', { items: [], nextCursor: null });

  fireEvent.press(unblockButton);

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  expect(fakeApi.getRequests('delete', '/me/blocks/{user_id}')).toHaveLength(1);
});
