import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { createFakeNotifications } from '@tests/fakeNotifications';
import { buildPost } from '@tests/feedFixtures';
import { buildLostReport, stubOpenReports } from '@tests/lostReports';
import { renderScreen } from '@tests/renderScreen';

import type { Post } from '../queries';
import { FeedScreen } from './FeedScreen';

const HOME_REGION = {
  code: '1120011400',
  region1: '서울특별시',
  region2: '성동구',
  region3: '성수동1가',
  region1En: 'Seoul',
  region2En: 'Seongdong-gu',
  region3En: 'Seongsu',
  label: '서울 성동구 성수동1가',
  address: '서울특별시 성동구 성수동1가',
  lat: 37.544,
  lon: 127.044,
};
const profile = { homeRegion: HOME_REGION, homeArea: { lat: 37.545, lon: 127.045 } };

function stubPosts(items: Post[]): void {
  fakeApi.on('get', '/posts', { items, nextCursor: null });
}

async function waitForQuery(expectedQuery: Record<string, string>): Promise<void> {
  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/posts').at(-1)?.query).toMatchObject(expectedQuery),
  );
}

beforeEach(() => stubPosts([buildPost()]));

test('starts with the home neighbourhood and its surroundings', async () => {
  await renderScreen(FeedScreen, { profile });

  await waitForQuery({ regionCode: HOME_REGION.code, scope: 'nearby' });
});

test('filters by category', async () => {
  await renderScreen(FeedScreen, { profile });

  fireEvent.press(screen.getByRole('radio', { name: 'Trade' }));

  await waitForQuery({ category: 'trade' });
});

test('narrows to one neighbourhood', async () => {
  await renderScreen(FeedScreen, { profile });

  fireEvent.press(screen.getByRole('button', { name: /^Change neighbourhood/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Seongsu only' }));

  await waitForQuery({ scope: 'neighborhood' });
});

test('browses another neighbourhood', async () => {
  const region = { ...HOME_REGION, code: '1168010100', region3En: 'Yeoksam' };
  fakeApi.on('get', '/regions', { items: [region] });
  await renderScreen(FeedScreen, { profile });

  fireEvent.press(screen.getByRole('button', { name: /^Change neighbourhood/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Browse another neighbourhood' }));
  fireEvent.changeText(await screen.findByDisplayValue(''), '역삼');
  fireEvent.press(await screen.findByText('Yeoksam'));

  await waitForQuery({ regionCode: region.code });
});

test.each([
  [18_000, '₩18,000'],
  [0, 'Free'],
])('shows the price %d of a trade', async (priceKrw, expectedText) => {
  stubPosts([buildPost({ category: 'trade', priceKrw })]);
  await renderScreen(FeedScreen, { profile });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("names a post's neighbourhood in the app's language", async () => {
  stubPosts([buildPost({ areaEn: 'Yeoksam-dong' })]);
  await renderScreen(FeedScreen, { profile });

  expect(await screen.findByText(/ · Yeoksam-dong · /)).toBeOnTheScreen();
});

test('opens a post', async () => {
  const { navigate } = await renderScreen(FeedScreen, { profile });

  fireEvent.press(await screen.findByText(buildPost().text));

  expect(navigate).toHaveBeenCalledWith('Post', { postId: 'post-1' });
});

test('asks for a neighbourhood before the first post', async () => {
  const { navigate } = await renderScreen(FeedScreen, { profile: { homeRegion: null } });

  fireEvent.press(screen.getByRole('button', { name: 'New post' }));

  expect(navigate).toHaveBeenCalledWith('HomeArea', undefined);
});

test('loads the posts again after an error', async () => {
  fakeApi.fail('get', '/posts', 429, 'rate_limited');
  await renderScreen(FeedScreen, { profile });
  await screen.findByText("Couldn't load posts");
  stubPosts([buildPost()]);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(buildPost().text)).toBeOnTheScreen();
});

test('says that lost-dog alerts will be missed when notifications are denied', async () => {
  await renderScreen(FeedScreen, {
    services: { notifications: createFakeNotifications('denied') },
  });

  expect(await screen.findByText(/you'll miss lost-dog alerts/)).toBeOnTheScreen();
});

test('leads with the lost dogs nearby', async () => {
  stubOpenReports([buildLostReport()]);
  await renderScreen(FeedScreen, { profile });

  expect(await screen.findByText('Bori is missing')).toBeOnTheScreen();
});
