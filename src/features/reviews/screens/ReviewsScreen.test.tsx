import { screen, waitFor } from '@testing-library/react-native';

import { buildReview, servePlace } from '@tests/contributions';
import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import type { Review } from '../queries';
import { ReviewsScreen } from './ReviewsScreen';

const ROUTE = '/places/{place_id}/reviews';

async function renderReviews(...items: Review[]): ReturnType<typeof renderScreen> {
  fakeApi.on('get', ROUTE, { items, nextCursor: null });
  const place = servePlace({ reviewCount: items.length, rating: items[0]?.rating ?? null });
  return renderScreen(ReviewsScreen, { params: { placeId: place.id } });
}

test("shows the owner's reply", async () => {
  await renderReviews(buildReview({ ownerReply: 'Come again!' }));

  expect(await screen.findByText('Come again!')).toBeOnTheScreen();
});

test('names a deleted author', async () => {
  await renderReviews(buildReview({ authorId: null, authorNickname: null }));

  expect(await screen.findByText('deleted user')).toBeOnTheScreen();
});

test('marks a review whose author recorded a visit', async () => {
  await renderReviews(buildReview({ hasVisited: true }));

  expect(await screen.findByText('Visited')).toBeOnTheScreen();
});

test('requests the chosen size and space', async () => {
  await renderReviews(buildReview());

  for (const name of ['Size', 'Large dog', 'Space', 'Indoor']) await pressControl(name);

  await waitFor(() =>
    expect(fakeApi.getRequests('get', ROUTE).at(-1)?.query).toEqual({
      dogSize: 'large',
      space: 'indoor',
    }),
  );
});

test('offers to clear filters that match nothing', async () => {
  await renderReviews(buildReview());
  await screen.findByText('두부아빠');
  fakeApi.on('get', ROUTE, { items: [], nextCursor: null });

  for (const name of ['Size', 'Large dog', 'Clear filters']) await pressControl(name);

  expect(await screen.findByText('두부아빠')).toBeOnTheScreen();
});

test('invites the first review', async () => {
  const { navigate } = await renderReviews();

  await pressControl('Be the first to review');

  expect(navigate).toHaveBeenCalledWith('ReviewEditor', { placeId: 'place-1' });
});

test('the author deletes a review after confirming', async () => {
  await renderReviews(buildReview({ isAuthor: true }));
  await pressControl('Review options');
  fakeApi.on('delete', '/reviews/{review_id}', null);
  fakeApi.on('get', ROUTE, { items: [], nextCursor: null });

  await pressControl('Delete');
  await screen.findByText('Delete this review?');
  await pressControl('Delete');

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

test('says that the reviews failed to load', async () => {
  fakeApi.fail('get', ROUTE);
  await renderScreen(ReviewsScreen, { params: { placeId: servePlace().id } });

  expect(await screen.findByText("Couldn't load the reviews")).toBeOnTheScreen();
});
