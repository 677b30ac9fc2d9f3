import {
  failRequests,
  getDemoUser,
  openApp,
  setOffline,
  stallRequests,
  stubResponses,
  test,
} from '../support';

test('feed', async ({ page, t, capture }) => {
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
  await setOffline(page);
  await capture('feed-offline');
});

test('feed without a neighbourhood', async ({ page, user, capture }) => {
  await openApp(page, user, '/feed');
  await page.getByText('소형견 이동가방').waitFor();
  await capture('feed-no-home-area');
});

test('feed while loading', async ({ page, t, capture }) => {
  await stallRequests(page, '/posts');
  await openApp(page, await getDemoUser('guardian'), '/feed');
  await page.getByRole('button', { name: t('feed.write') }).waitFor();
  await capture('feed-loading');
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

test('removed post', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/posts/00000000-0000-4000-8000-000000000000');
  await page.getByText(t('feed.postRemoved')).waitFor();
  await capture('post-removed');
});

test('post editor', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser('guardian'), '/feed');
  await page.getByRole('radio', { name: t('feed.categories.trade') }).click();
  await page.getByRole('button', { name: t('feed.write'), exact: true }).click();
  await capture('post-editor');

  await page.getByRole('button', { name: t('feed.editor.publish'), exact: true }).click();
  await capture('post-editor-invalid');
});

test('my posts', async ({ page, capture }) => {
  await openApp(page, await getDemoUser('guardian'), '/my-posts');
  await page.getByText('작아진 겨울 패딩').waitFor();
  await capture('my-posts');
});

test('blocked users', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/blocked-users');
  await page.getByText(t('moderation.noBlockedUsers')).waitFor();
  await capture('blocked-users-empty');

  const blockedUser = await getDemoUser('neighbor');
  await user.api.PUT('/me/blocks/{user_id}', { params: { path: { user_id: blockedUser.id } } });
  await page.evaluate(() => localStorage.clear());
  await openApp(page, user, '/blocked-users');
  await page.getByText(blockedUser.nickname).waitFor();
  await capture('blocked-users');
});
