import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { buildInboxItem, stubNotifications } from '@tests/notificationFixtures';
import { renderScreen } from '@tests/renderScreen';

import { InboxScreen } from './InboxScreen';

beforeEach(() => fakeApi.on('post', '/notifications/read', null));

test('marks the inbox read, while its new items stay labelled', async () => {
  stubNotifications([buildInboxItem()]);
  await renderScreen(InboxScreen);

  await waitFor(() => expect(fakeApi.getRequests('post', '/notifications/read')).toHaveLength(1));

  expect(screen.getByText('A dog is missing near you')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('marks nothing read when the inbox fails to load', async () => {
  fakeApi.fail('get', '/notifications');
  await renderScreen(InboxScreen);

  await screen.findByText("Couldn't load your notifications");

  expect(fakeApi.getRequests('post', '/notifications/read')).toEqual([]);
});

test('explains an empty inbox', async () => {
  stubNotifications([]);
  await renderScreen(InboxScreen);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});
