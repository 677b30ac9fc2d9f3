import { screen, waitFor } from '@testing-library/react-native';

import { buildReview } from '@tests/contributions';
import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { ReplyEditorScreen } from './ReplyEditorScreen';

const ROUTE = '/reviews/{review_id}/reply';

test('posts the reply and closes', async () => {
  fakeApi.on('put', ROUTE, null);
  const { isClosed } = await renderScreen(ReplyEditorScreen, { params: { review: buildReview() } });
  await enterText('Your reply', 'Come again!');

  await pressControl('Post reply');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('put', ROUTE)[0]?.body).toEqual({ text: 'Come again!' });
});

test('starts from the stored reply', async () => {
  const review = buildReview({ ownerReply: 'Thanks!' });

  await renderScreen(ReplyEditorScreen, { params: { review } });

  expect(screen.getByDisplayValue('Thanks!')).toBeOnTheScreen();
});

test('a revoked owner is told why, and keeps the text', async () => {
  fakeApi.fail('put', ROUTE, 403, 'not_shop_owner');
  await renderScreen(ReplyEditorScreen, { params: { review: buildReview() } });
  await enterText('Your reply', 'Come again!');

  await pressControl('Post reply');

  expect(await screen.findByText('Only the verified owner can do this.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Come again!')).toBeOnTheScreen();
});
