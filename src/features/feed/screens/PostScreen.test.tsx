import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { installBackButton } from '@tests/androidBack';
import { fakeApi } from '@tests/fakeApi';
import { buildComment, buildPost } from '@tests/feedFixtures';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressButtons } from '@tests/userActions';

import type { Comment, Post } from '../queries';
import { PostScreen } from './PostScreen';

const params = { postId: 'post-1' };

function stubComments(items: Comment[]): void {
  fakeApi.on('get', '/posts/{post_id}/comments', { items, nextCursor: null });
}

async function openPost(post: Post, comments: Comment[] = []) {
  fakeApi.on('get', '/posts/{post_id}', post);
  stubComments(comments);
  const result = await renderScreen(PostScreen, { params });
  await screen.findByText(post.text);
  return result;
}

test('names a deleted author "deleted user"', async () => {
  await openPost(buildPost({ authorId: null, authorNickname: null }));

  expect(screen.getByText('deleted user')).toBeOnTheScreen();
});

test('says that a post was removed', async () => {
  fakeApi.fail('get', '/posts/{post_id}', 404, 'not_found');
  await renderScreen(PostScreen, { params });

  expect(await screen.findByText('This post was removed or is unavailable')).toBeOnTheScreen();
});

test('shows a sent comment and clears the box', async () => {
  fakeApi.on('post', '/comments', ({ body }) => {
    stubComments([buildComment(body)]);
    return buildComment(body);
  });
  await openPost(buildPost());

  fireEvent.changeText(screen.getByLabelText('Write a comment'), '저도 갈게요');
  await pressButtons('Send comment');

  expect(await screen.findByText('저도 갈게요')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(''));
});

test('keeps a comment that failed to send', async () => {
  fakeApi.fail('post', '/comments', 429, 'rate_limited');
  await openPost(buildPost());

  fireEvent.changeText(screen.getByLabelText('Write a comment'), '저도 갈게요');
  await pressButtons('Send comment');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('저도 갈게요');
});

test('lets the author edit a comment', async () => {
  fakeApi.on('put', '/comments/{comment_id}', buildComment());
  await openPost(buildPost(), [buildComment({ isAuthor: true })]);

  await pressButtons('Comment options', 'Edit');
  fireEvent.changeText(screen.getByLabelText('Edit comment'), '고친 댓글');
  await pressButtons('Send comment');

  await waitFor(() => expect(screen.queryByText('Editing your comment')).toBeNull());
  expect(fakeApi.getRequests('put', '/comments/{comment_id}')[0]?.body.text).toBe('고친 댓글');
});

test("Android's back button cancels a comment's edit and keeps the post open", async () => {
  const pressBack = installBackButton();
  const { isClosed } = await openPost(buildPost(), [buildComment({ isAuthor: true })]);
  await pressButtons('Comment options', 'Edit');

  pressBack();

  expect(screen.queryByText('Editing your comment')).toBeNull();
  expect(isClosed()).toBe(false);
});

test('asks before discarding an unsent comment', async () => {
  await openPost(buildPost());
  await enterText('Write a comment', '저도 갈게요');

  await pressButtons('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('lets the author mark a trade sold', async () => {
  const trade = buildPost({ category: 'trade', priceKrw: 5000, isAuthor: true });
  fakeApi.on('put', '/posts/{post_id}/sold-state', ({ body }) => {
    fakeApi.on('get', '/posts/{post_id}', { ...trade, ...body });
    return { ...trade, ...body };
  });
  await openPost(trade);

  await pressButtons('Post options', 'Mark as sold');

  expect(await screen.findByText('Sold')).toBeOnTheScreen();
});

test('closes after the author deletes the post', async () => {
  fakeApi.on('delete', '/posts/{post_id}', null);
  const { isClosed } = await openPost(buildPost({ isAuthor: true }));

  await pressButtons('Post options', 'Delete', 'Delete');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('delete', '/posts/{post_id}')).toHaveLength(1);
});

test('loads the page that holds a sent comment', async () => {
  const firstPage = {
    items: Array.from({ length: 20 }, (_, index) => buildComment({ id: `comment-${index}` })),
    nextCursor: 'second-page',
  };
  fakeApi.on('post', '/comments', ({ body }) => {
    fakeApi.on('get', '/posts/{post_id}/comments', ({ query }) =>
      query.cursor ? { items: [buildComment(body)], nextCursor: null } : firstPage,
    );
    return buildComment(body);
  });
  await openPost(buildPost(), firstPage.items);

  fireEvent.changeText(screen.getByLabelText('Write a comment'), '저도 갈게요');
  await pressButtons('Send comment');

  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/posts/{post_id}/comments').at(-1)?.query.cursor).toBe(
      'second-page',
    ),
  );
});
