import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { buildPost } from '@tests/feedFixtures';
import { renderScreen } from '@tests/renderScreen';

import { EditPostScreen } from './EditPostScreen';

test('saves new text and keeps the price and photos', async () => {
  const post = buildPost({ category: 'trade', priceKrw: 5000, photoUrls: ['/media/a.jpg'] });
  fakeApi.on('put', '/posts/{post_id}', post);
  const { isClosed } = await renderScreen(EditPostScreen, { params: { post } });

  fireEvent.changeText(screen.getByLabelText('Text'), '고친 글');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('put', '/posts/{post_id}')[0]?.body).toEqual({
    category: 'trade',
    text: '고친 글',
    priceKrw: 5000,
    photoUrls: ['/media/a.jpg'],
  });
});
