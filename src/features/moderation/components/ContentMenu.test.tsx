import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { renderComponent } from '@tests/renderScreen';
import { pressButtons } from '@tests/userActions';

import { ContentMenu } from './ContentMenu';

const POST = { id: 'post-1', isAuthor: false, authorId: 'user-2', authorNickname: '두부아빠' };

test('flags content with the chosen reason', async () => {
  fakeApi.on('post', '/flags', ({ body }) => ({ ...body, id: 'flag-1' }));
  await renderComponent(<ContentMenu contentType="post" content={POST} />);

  await pressButtons('Post options', 'Report', 'Advertising or spam');

  expect(await screen.findByText(/^Reported/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/flags')[0]?.body).toEqual({
    contentType: 'post',
    contentId: 'post-1',
    reason: 'spam',
  });
});

test('blocks the author after confirmation', async () => {
  fakeApi.on('put', '/me/blocks/{user_id}', null);
  await renderComponent(<ContentMenu contentType="post" content={POST} />);

  await pressButtons('Post options', 'Block this user', 'Block');

  expect(await screen.findByText(/^Blocked/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('put', '/me/blocks/{user_id}')[0]?.pathParams.user_id).toBe('user-2');
});

test('offers no block for anonymous content', async () => {
  const content = { id: 'one-liner-1', isAuthor: false };
  await renderComponent(<ContentMenu contentType="one_liner" content={content} />);

  await pressButtons('One-liner options');

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Block this user' })).toBeNull();
});

test('offers the author their own actions in place of a flag', async () => {
  await renderComponent(
    <ContentMenu
      contentType="post"
      content={{ ...POST, isAuthor: true }}
      authorActions={[{ label: 'Edit', onPress: jest.fn() }]}
    />,
  );

  await pressButtons('Post options');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
});

test('says that a flag cannot be sent offline', async () => {
  await renderComponent(<ContentMenu contentType="post" content={POST} />);
  act(() => onlineManager.setOnline(false));

  await pressButtons('Post options', 'Report', 'Not true');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
