import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';

import { InboxScreen } from './InboxScreen';

const ALERT = {
  id: 'notification-1',
  kind: 'lost_dog_alert',
  group: 'lost_dog_alerts',
  title: 'A dog is missing near you',
  body: 'Tap for the flyer.',
  path: 'lost-reports/report-1',
  isRead: false,
  isOutdated: false,
  createdAt: '2027-01-13T12:00:00+09:00',
} as const;

beforeEach(() => fakeApi.on('post', '/notifications/read', null));

test('marks the inbox read, while its new items stay labelled', async () => {
  fakeApi.on('get', '/notifications', { items: [ALERT], nextCursor: null });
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
  fakeApi.on('get', '/notifications', { items: [], nextCursor: null });
  await renderScreen(InboxScreen);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});
