import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/api/queryClient';
import type { NotificationService } from '@/services/device/notifications';
import { installBackButton } from '@tests/androidBack';
import { fakeApi } from '@tests/fakeApi';
import { createFakeNotifications } from '@tests/fakeNotifications';
import { buildPost } from '@tests/feedFixtures';
import { stubLostReport } from '@tests/lostReports';
import { buildInboxItem, stubNotifications } from '@tests/notificationFixtures';
import { buildShop, buildWeeklyReport, serveShops } from '@tests/ownerFixtures';
import { renderApp } from '@tests/renderApp';
import { enterText, pressControl } from '@tests/userActions';

type FakeNotifications = jest.MockedObject<NotificationService>;

async function launchAppByTap(path: string, isSignedIn = true): Promise<FakeNotifications> {
  const notifications = createFakeNotifications();
  notifications.subscribeToTaps.mockImplementationOnce((listener) => {
    listener(path);
    return () => {};
  });
  await renderApp({ isSignedIn, services: { notifications } });
  return notifications;
}

async function tapPush(notifications: FakeNotifications, path: string): Promise<void> {
  await act(async () => notifications.subscribeToTaps.mock.lastCall?.[0](path));
}

async function receivePush(notifications: FakeNotifications): Promise<void> {
  await act(async () => notifications.subscribeToArrivals.mock.lastCall?.[0]());
}

beforeEach(() => {
  stubLostReport();
  serveShops(buildShop());
  fakeApi.on('get', '/shops/{place_id}/report', buildWeeklyReport());
  stubNotifications([]);
  fakeApi.on('post', '/notifications/read', null);
  fakeApi.on('get', '/posts/{post_id}/comments', { items: [], nextCursor: null });
  fakeApi.on('get', '/posts/{post_id}', ({ pathParams }) =>
    buildPost({ id: pathParams.post_id, text: `Text of ${pathParams.post_id}` }),
  );
});

test("registers the phone's token after sign-in", async () => {
  fakeApi.on('put', '/me/push-token', null);

  await renderApp();

  await waitFor(() =>
    expect(fakeApi.getRequests('put', '/me/push-token')).toMatchObject([
      { body: { token: 'test-push-token', platform: 'ios' } },
    ]),
  );
});

describe('from a cold start', () => {
  test.each([
    ['lost-reports/report-1', 'Bori is missing'],
    ['posts/post-1?commentId=comment-1', 'Text of post-1'],
    ['shops/place-1', 'Owner dashboard'],
    ['shops/place-1/reviews', 'Unanswered'],
  ])('a push opens %s', async (path, expectedText) => {
    await launchAppByTap(path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("the weekly report's push selects last week", async () => {
    await launchAppByTap('shops/place-1?period=lastWeek');

    expect(await screen.findByRole('tab', { name: 'Last week' })).toBeSelected();
  });

  test('a link that this release lacks opens the inbox', async () => {
    await launchAppByTap('future-feature/1');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  test("Android's back button leads from the push's screen to the tabs", async () => {
    const pressBack = installBackButton();
    await launchAppByTap('lost-reports/report-1');
    await screen.findByText('Bori is missing');

    pressBack();

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  });

  test('a push waits for sign-in', async () => {
    fakeApi.on('post', '/auth/session', { token: 'new-token' });
    await launchAppByTap('lost-reports/report-1', false);

    fireEvent.press(await screen.findByRole('button', { name: 'Get started' }));

    expect(await screen.findByText('Bori is missing')).toBeOnTheScreen();
  });
});

describe('while the app is open', () => {
  test('an arriving push refreshes the open screen', async () => {
    const notifications = await launchAppByTap('lost-reports/report-1');
    await screen.findByText('Bori is missing');
    stubLostReport({ status: 'found' });

    await receivePush(notifications);

    expect(await screen.findByText('Bori was found')).toBeOnTheScreen();
  });

  test('an arriving push is marked read in the open inbox', async () => {
    const notifications = await launchAppByTap('notifications');
    await waitFor(() => expect(fakeApi.getRequests('post', '/notifications/read')).toHaveLength(1));
    stubNotifications([buildInboxItem()]);

    await receivePush(notifications);

    await waitFor(() => expect(fakeApi.getRequests('post', '/notifications/read')).toHaveLength(2));
  });

  test('an arriving push stays unread under a screen that covers the inbox', async () => {
    const notifications = await launchAppByTap('notifications');
    await waitFor(() => expect(fakeApi.getRequests('post', '/notifications/read')).toHaveLength(1));
    await pressControl('Notification settings');
    stubNotifications([buildInboxItem()]);

    await receivePush(notifications);

    await screen.findByText(buildInboxItem().title, { includeHiddenElements: true });
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(fakeApi.getRequests('post', '/notifications/read')).toHaveLength(1);
  });

  test('an inbox item opens its screen', async () => {
    stubNotifications([buildInboxItem()]);
    await launchAppByTap('notifications');

    await pressControl(/A dog is missing near you/);

    expect(await screen.findByText('Bori is missing')).toBeOnTheScreen();
  });

  test("a push for another post leaves the comment's draft behind", async () => {
    const notifications = await launchAppByTap('posts/post-2');
    await screen.findByText('Text of post-2');
    await tapPush(notifications, 'posts/post-1');
    await screen.findByText('Text of post-1');
    await enterText('Write a comment', 'For the first post');

    await tapPush(notifications, 'posts/post-2');

    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
  });

  test("a push for the open post keeps the comment's draft", async () => {
    const notifications = await launchAppByTap('posts/post-1');
    await enterText('Write a comment', 'For the first post');

    await tapPush(notifications, 'posts/post-1?commentId=comment-1');

    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('For the first post');
  });
});
