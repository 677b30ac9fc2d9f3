import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { buildPost } from '@tests/feedFixtures';
import { renderScreen } from '@tests/renderScreen';

import { WritePostScreen } from './WritePostScreen';

const params = { regionCode: '1120011400', regionName: '성수동1가', category: 'trade' };

function submitTrade(price: string): void {
  fireEvent.changeText(screen.getByLabelText('Text'), '이동가방 팔아요');
  fireEvent.changeText(screen.getByLabelText('Price'), price);
  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
}

test('posts a trade with its price as typed, then opens it', async () => {
  fakeApi.on('post', '/posts', ({ body }) => buildPost({ id: body.id }));
  const { navigate } = await renderScreen(WritePostScreen, { params });

  submitTrade('18,000원');

  await waitFor(() => expect(navigate).toHaveBeenCalled());
  const body = fakeApi.getRequests('post', '/posts')[0]?.body;
  expect(body).toMatchObject({ regionCode: params.regionCode, priceKrw: 18_000 });
  expect(navigate).toHaveBeenCalledWith('Post', { postId: body?.id });
});

test('states that animals and medicines cannot be traded', async () => {
  await renderScreen(WritePostScreen, { params });

  expect(screen.getByText('Animals and medicines cannot be traded.')).toBeOnTheScreen();
});

test('asks for the price of a trade', async () => {
  await renderScreen(WritePostScreen, { params });

  submitTrade('');

  expect(await screen.findByText('Enter the price as a number')).toBeOnTheScreen();
});

test('keeps the text when offline', async () => {
  await renderScreen(WritePostScreen, { params });
  act(() => onlineManager.setOnline(false));

  submitTrade('0');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('이동가방 팔아요');
});

test('retries with the same id', async () => {
  fakeApi.disconnect('post', '/posts');
  await renderScreen(WritePostScreen, { params });
  submitTrade('0');
  await screen.findByText(/Couldn't reach the server/);

  submitTrade('0');

  await waitFor(() => expect(fakeApi.getRequests('post', '/posts')).toHaveLength(2));
  const [firstRequest, secondRequest] = fakeApi.getRequests('post', '/posts');
  expect(secondRequest?.body.id).toEqual(expect.any(String));
  expect(secondRequest?.body.id).toBe(firstRequest?.body.id);
});

test('asks before discarding typed text', async () => {
  const { isClosed } = await renderScreen(WritePostScreen, { params });
  fireEvent.changeText(screen.getByLabelText('Text'), '이동가방 팔아요');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});
