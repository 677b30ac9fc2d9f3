import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { NotificationService } from '@/services/device/notifications';
import { fakeApi } from '@tests/fakeApi';
import { createFakeNotifications } from '@tests/fakeNotifications';
import { buildPost } from '@tests/feedFixtures';
import { stubLostReport } from '@tests/lostReports';
import { renderApp } from '@tests/renderApp';

async function launchAppByTap(path: string): Promise<jest.MockedObject<NotificationService>> {
  const notifications = createFakeNotifications();
  notifications.subscribeToTaps.mockImplementationOnce((listener) => {
    listener(path);
    return () => {};
  });
  await renderApp({ services: { notifications } });
  return notifications;
}

test("registers the phone's token after sign-in", async () => {
  fakeApi.on('put', '/me/push-token', null);

  await renderApp();

  await waitFor(() =>
    expect(fakeApi.getRequests('put', '/me/push-token')).toMatchObject([
      { body: { token: 'test-push-token', platform: 'ios' } },
    ]),
  );
});

test('opens the screen of the push that launched the app', async () => {
  stubLostReport();

  await launchAppByTap('lost-reports/report-1');

  expect(await screen.findByLabelText('Flyer for Bori')).toBeOnTheScreen();
});

test('opens the inbox for a link that this release lacks', async () => {
  fakeApi.on('get', '/notifications', { items: [], nextCursor: null });

  await launchAppByTap('future-feature/1');

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('refreshes the open screen when a push arrives', async () => {
  stubLostReport();
  const notifications = await launchAppByTap('lost-reports/report-1');
  await screen.findByText('Bori is missing');
  stubLostReport({ status: 'found' });

  act(() => notifications.subscribeToArrivals.mock.lastCall?.[0]());

  expect(await screen.findByText('Bori was found')).toBeOnTheScreen();
});

test("keeps a comment's draft out of the post that a tapped push opens", async () => {
  fakeApi.on('get', '/posts/{post_id}/comments', { items: [], nextCursor: null });
  fakeApi.on('get', '/posts/{post_id}', buildPost({ id: 'post-1', text: 'First post' }));
  const notifications = await launchAppByTap('posts/post-1');
  await screen.findByText('First post');
  const tapPush = (path: string): void =>
    act(() => notifications.subscribeToTaps.mock.lastCall?.[0](path));
  fakeApi.on('get', '/posts/{post_id}', buildPost({ id: 'post-2', text: 'Second post' }));
  tapPush('posts/post-2');
  await screen.findByText('Second post');
  fireEvent.changeText(screen.getByLabelText('Write a comment'), 'For the second post');

  tapPush('posts/post-1');

  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
});
