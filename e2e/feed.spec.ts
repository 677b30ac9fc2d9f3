import { createUser, expect, openApp, test, type TestUser } from './support';
import { openAppWithPushes } from './support/lostReports';

const HOME_AREA = { lat: 37.5444, lon: 127.044 };

/** Returns the id of a post by `user` that has 45 of their own comments. */
async function createLongThread(user: TestUser): Promise<string> {
  const { data: profile } = await user.api.PATCH('/me', { body: { homeArea: HOME_AREA } });
  const { data: post } = await user.api.POST('/posts', {
    body: { category: 'news', regionCode: profile!.homeRegion!.code, text: 'A long thread' },
  });
  for (let index = 0; index < 45; index++) {
    await user.api.POST('/comments', { body: { postId: post!.id, text: `Comment ${index}` } });
  }
  return post!.id;
}

test('a neighbour comments on a new trade, and its author sees the comment', async ({
  page,
  otherPage,
  user,
}) => {
  const neighbor = await createUser();
  await user.api.PATCH('/me', { body: { homeArea: HOME_AREA } });
  await neighbor.api.PATCH('/me', { body: { homeArea: HOME_AREA } });
  const title = `Carrier from ${user.nickname}`;

  await openAppWithPushes(page, user, '/feed');
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('radio', { name: 'Trade' }).last().click();
  await page.getByRole('textbox', { name: 'Price' }).fill('23,000');
  await page.getByRole('textbox', { name: 'Text' }).fill(title);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByText('Be the first to comment')).toBeVisible();

  await openApp(otherPage, neighbor, '/feed');
  await otherPage.getByRole('button', { name: title }).getByText('₩23,000').click();
  await otherPage.getByRole('textbox', { name: 'Write a comment' }).fill('Is it still available?');
  await otherPage.getByRole('button', { name: 'Send comment' }).click();
  await expect(otherPage.getByRole('heading', { name: '1 comment' })).toBeVisible();

  await expect(page.getByTestId('push-banner')).toContainText('Is it still available?');
});

test("a comment's notification scrolls a long thread to it", async ({ page, user }) => {
  const postId = await createLongThread(user);
  const neighbor = await createUser();
  await neighbor.api.POST('/comments', { body: { postId, text: 'The newest comment' } });
  await openApp(page, user, '/notifications');

  await page.getByText('The newest comment').click();

  await expect(page.getByText('The newest comment').last()).toBeInViewport();
  await expect(page.getByText('Comment 44')).toBeInViewport();
});

test('a comment sent under a long thread scrolls into view', async ({ page, user }) => {
  await openApp(page, user, `/posts/${await createLongThread(user)}`);
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('The last word');
  await page.getByRole('button', { name: 'Send comment' }).click();

  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeEmpty();
  await expect(page.getByText('The last word')).toBeInViewport();
});

test('blocking an author removes their posts from the feed', async ({ page, user }) => {
  const author = await createUser();
  const { data: profile } = await user.api.PATCH('/me', { body: { homeArea: HOME_AREA } });
  const text = `News from ${author.nickname}`;
  const regionCode = profile!.homeRegion!.code;
  await author.api.POST('/posts', { body: { category: 'news', regionCode, text } });

  await openApp(page, user, '/feed');
  await page.getByText(text).click();
  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: 'Block this user' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByRole('button', { name: 'New post' })).toBeVisible();
  await expect(page.getByText(text)).toHaveCount(0);
});
