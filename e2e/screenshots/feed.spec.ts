import {
  failRequests,
  getDemoUser,
  openApp,
  setOffline,
  stallRequests,
  stubResponses,
  test,
} from '../support';
import { SEONGSU, setNotificationPermission, uploadPhoto } from '../support/lostReports';

test('feed', async ({ page, t, capture }) => {
  await setNotificationPermission(page, 'granted');
  await openApp(page, await getDemoUser('guardian'), '/feed');
  await page.getByText('소형견 이동가방').waitFor();
  await capture('feed');

  await page.getByRole('button', { name: t('feed.area.switch', { name: '' }) }).click();
  await capture('feed-area');

  await page.getByRole('button', { name: t('feed.area.browse') }).click();
  await page.getByRole('textbox').fill('성수');
  await capture('feed-area-search');

  await page
    .getByRole('button', { name: t('common.close') })
    .last()
    .click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await setOffline(page);
  await capture('feed-offline');
});

test('feed without a neighbourhood', async ({ page, user, capture }) => {
  await openApp(page, user, '/feed');
  await page.getByText('소형견 이동가방').waitFor();
  await capture('feed-no-home-area');
});

test('feed while loading', async ({ page, t, capture }) => {
  await setNotificationPermission(page, 'denied');
  await stallRequests(page, '/posts');
  await openApp(page, await getDemoUser('guardian'), '/feed');
  await page.getByRole('button', { name: t('feed.write') }).waitFor();
  await capture('feed-loading-denied');
});

test('empty feed', async ({ page, t, capture }) => {
  await stubResponses(page, '/posts', { items: [], nextCursor: null });
  await openApp(page, await getDemoUser('guardian'), '/feed');
  await page.getByText(t('feed.empty')).waitFor();
  await capture('feed-empty');
});

test('feed error', async ({ page, t, capture }) => {
  await failRequests(page, '/posts');
  await openApp(page, await getDemoUser('guardian'), '/feed');
  await page.getByText(t('feed.loadFailed')).waitFor();
  await capture('feed-error');
});

test('post', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser('guardian'), '/feed');
  await page.getByText('소형견 이동가방').click();
  await capture('post');

  await page.getByRole('button', { name: t('moderation.menuTitles.post'), exact: true }).click();
  await capture('post-menu');

  await page.getByRole('button', { name: t('moderation.flag'), exact: true }).click();
  await capture('post-flag-reasons');
});

test('own post', async ({ page, user, t, capture }) => {
  const { data: profile } = await user.api.PATCH('/me', { body: { homeArea: SEONGSU } });
  const { data: post } = await user.api.POST('/posts', {
    body: {
      category: 'trade',
      regionCode: profile!.homeRegion!.code,
      text: '중형견 켄넬과 쿠션, 급수기까지 한꺼번에 내놓아요\n기내 반입은 안 되는 크기예요.',
      priceKrw: 10_000_000,
      photoUrls: [await uploadPhoto(user), await uploadPhoto(user)],
    },
  });
  const params = { path: { post_id: post!.id } };
  await user.api.PUT('/posts/{post_id}/sold-state', { params, body: { isSold: true } });
  await user.api.POST('/comments', { body: { postId: post!.id, text: '거래가 끝났어요.' } });
  await openApp(page, user, '/my-posts');
  await page.getByText('중형견 켄넬').waitFor();
  await capture('my-posts');

  await page.getByText('중형견 켄넬').click();
  const commentMenu = page.getByRole('button', { name: t('moderation.menuTitles.comment') });
  await commentMenu.waitFor();
  await capture('post-own');

  await commentMenu.click();
  await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
  await capture('post-comment-edit');

  await user.api.DELETE('/posts/{post_id}', { params });
  await openApp(page, user, '/my-posts');
  await page.getByText(t('feed.noOwnPosts')).waitFor();
  await capture('my-posts-empty');
});

test('post states', async ({ page, user, t, capture }) => {
  const path = '/posts/00000000-0000-4000-8000-000000000000';
  await openApp(page, user, path);
  await page.getByText(t('feed.postRemoved')).waitFor();
  await capture('post-removed');

  await stallRequests(page, '/posts/{post_id}');
  await openApp(page, user, path);
  await page.getByRole('button', { name: t('common.back') }).waitFor();
  await capture('post-loading');

  await failRequests(page, '/posts/{post_id}');
  await openApp(page, user, path);
  await page.getByText(t('feed.postLoadFailed')).waitFor();
  await capture('post-error');
});

test('post editor', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser('guardian'), '/feed');
  await page.getByRole('radio', { name: t('feed.categories.trade') }).click();
  await page.getByRole('button', { name: t('feed.write'), exact: true }).click();
  await capture('post-editor');

  await page.getByRole('button', { name: t('feed.editor.publish'), exact: true }).click();
  await capture('post-editor-invalid');
});

test('blocked users', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/blocked-users');
  await page.getByText(t('moderation.noBlockedUsers')).waitFor();
  await capture('blocked-users-empty');

  const blockedUser = await getDemoUser('neighbor');
  await user.api.PUT('/me/blocks/{user_id}', { params: { path: { user_id: blockedUser.id } } });
  await openApp(page, user, '/blocked-users');
  await page.getByText(blockedUser.nickname).waitFor();
  await capture('blocked-users');
});
