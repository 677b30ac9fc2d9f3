import { screen, waitFor } from '@testing-library/react-native';

import type { Review } from '@/features/reviews/queries';
import { buildReview } from '@tests/contributions';
import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { ShopReviewsScreen } from './ShopReviewsScreen';

function renderReviews(review: Review): ReturnType<typeof renderScreen> {
  fakeApi.on('get', '/shops/{place_id}/reviews', ({ query }) => ({
    items: query.unanswered === 'true' && review.ownerReply ? [] : [review],
    nextCursor: null,
  }));
  return renderScreen(ShopReviewsScreen, { params: { placeId: 'place-1' } });
}

test('an unanswered review opens the reply editor', async () => {
  const review = buildReview();
  const { navigate } = await renderReviews(review);

  await pressControl('Reply');

  expect(navigate).toHaveBeenCalledWith('ReplyEditor', { review });
});

test('an answered review offers no second reply', async () => {
  await renderReviews(buildReview({ ownerReply: 'Thanks!' }));

  expect(await screen.findByRole('button', { name: 'Edit reply' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});

test('a review can be flagged and not deleted', async () => {
  await renderReviews(buildReview());

  await pressControl('Review options');

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a reply is deleted after a confirmation', async () => {
  const route = '/reviews/{review_id}/reply';
  fakeApi.on('delete', route, null);
  await renderReviews(buildReview({ ownerReply: 'Thanks!' }));

  await pressControl('Delete reply');
  await pressControl('Delete');

  await waitFor(() => expect(fakeApi.getRequests('delete', route)).toHaveLength(1));
});

test('the filter says when every review is answered', async () => {
  await renderReviews(buildReview({ ownerReply: 'Thanks!' }));

  await pressControl('Unanswered', 'tab');

  expect(await screen.findByText('No review awaits a reply')).toBeOnTheScreen();
});

test('a revoked owner is told why the reviews are unavailable', async () => {
  fakeApi.fail('get', '/shops/{place_id}/reviews', 403, 'not_shop_owner');

  await renderScreen(ShopReviewsScreen, { params: { placeId: 'place-1' } });

  expect(await screen.findByText('Only the verified owner can do this.')).toBeOnTheScreen();
});
