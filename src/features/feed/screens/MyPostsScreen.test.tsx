import { screen } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { buildPost } from '@tests/feedFixtures';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { MyPostsScreen } from './MyPostsScreen';

test("lists the user's posts", async () => {
  fakeApi.on('get', '/me/posts', { items: [buildPost({ text: '내 글' })], nextCursor: null });
  await renderScreen(MyPostsScreen);

  expect(await screen.findByText('내 글')).toBeOnTheScreen();
});

test('leads to the feed when there are none', async () => {
  fakeApi.on('get', '/me/posts', { items: [], nextCursor: null });
  const { navigate } = await renderScreen(MyPostsScreen);

  await pressControl('Open the feed');

  expect(navigate).toHaveBeenCalledWith('Tabs', { screen: 'Feed' });
});
