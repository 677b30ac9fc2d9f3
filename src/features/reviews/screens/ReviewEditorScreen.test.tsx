import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dogsQueryOptions } from '@/features/dogs/queries';
import { queryClient } from '@/services/api/queryClient';
import { buildDog, stubDogs } from '@tests/careFixtures';
import { buildReview, servePlace } from '@tests/contributions';
import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { ReviewEditorScreen } from './ReviewEditorScreen';

const TEXT = 'Plenty of room for a big dog.';

async function fillNewReview(text = TEXT): ReturnType<typeof renderScreen> {
  const result = await renderScreen(ReviewEditorScreen, { params: { placeId: servePlace().id } });
  await pressControl(/^4 /);
  await pressControl('Large dog', 'radio');
  await pressControl('Indoor', 'radio');
  await pressControl('No', 'radio');
  await enterText('Review', text);
  return result;
}

beforeEach(() => fakeApi.on('post', '/reviews', buildReview()));

test('posts every field and closes', async () => {
  const { isClosed } = await fillNewReview();

  await pressControl('Post review');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('post', '/reviews')[0]?.body).toEqual({
    id: expect.any(String),
    placeId: 'place-1',
    rating: 4,
    dogSize: 'large',
    space: 'indoor',
    leashRequired: false,
    text: TEXT,
    photoUrls: [],
  });
});

test('marks each unanswered question', async () => {
  await renderScreen(ReviewEditorScreen, { params: { placeId: servePlace().id } });

  await pressControl('Post review');

  expect(await screen.findByText('Choose a rating')).toBeOnTheScreen();
  expect(screen.getAllByText('Choose one')).toHaveLength(3);
});

test("starts from the selected dog's size", async () => {
  stubDogs([buildDog({ size: 'medium' })]);
  await queryClient.prefetchQuery(dogsQueryOptions);

  await renderScreen(ReviewEditorScreen, { params: { placeId: servePlace().id } });

  expect(await screen.findByRole('radio', { name: 'Medium dog' })).toBeChecked();
});

test('requires ten characters', async () => {
  await fillNewReview('아홉 글자 후기요');

  await pressControl('Post review');

  expect(await screen.findByText('Enter at least 10 characters')).toBeOnTheScreen();
});

test('a double tap sends one request', async () => {
  const { isClosed } = await fillNewReview();
  const button = screen.getByRole('button', { name: 'Post review' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('post', '/reviews')).toHaveLength(1);
});

test('a retry repeats the id of the failed request', async () => {
  fakeApi.disconnect('post', '/reviews');
  await fillNewReview();
  await pressControl('Post review');
  await screen.findByText(/Couldn't reach the server/);

  await pressControl('Post review');

  await waitFor(() => expect(fakeApi.getRequests('post', '/reviews')).toHaveLength(2));
  const [firstRequest, secondRequest] = fakeApi.getRequests('post', '/reviews');
  expect(secondRequest?.body.id).toBe(firstRequest?.body.id);
});

test('an edit keeps the fields that did not change', async () => {
  const review = buildReview({ isAuthor: true, photoUrls: ['/media/a.jpg'] });
  fakeApi.on('get', '/reviews/{review_id}', review);
  fakeApi.on('put', '/reviews/{review_id}', review);
  const params = { placeId: review.placeId, reviewId: review.id };
  const { isClosed } = await renderScreen(ReviewEditorScreen, { params });

  await enterText('Review', TEXT);
  await pressControl('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('put', '/reviews/{review_id}')[0]?.body).toMatchObject({
    rating: 5,
    text: TEXT,
    photoUrls: ['/media/a.jpg'],
  });
});
