import { dehydrate, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { serializeCache } from '@/services/api/cachePersistence';
import { queryClient } from '@/services/api/queryClient';
import { fakeApi } from '@tests/fakeApi';
import { createFakeLocation } from '@tests/fakeDeviceServices';
import { buildPlaceSummary } from '@tests/places';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { SearchScreen } from './SearchScreen';

function typeQuery(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Search places'), text);
}

function submitQuery(text: string): void {
  typeQuery(text);
  fireEvent(screen.getByLabelText('Search places'), 'submitEditing');
}

beforeEach(() => {
  const items = [
    buildPlaceSummary(),
    buildPlaceSummary({ id: 'place-2', regionLabel: '부산 중구' }),
  ];
  fakeApi.on('get', '/search', { items });
});

test('searches only for the text at which typing pauses', async () => {
  await renderScreen(SearchScreen);

  ['ㅁ', '마', '마루 '].forEach(typeQuery);
  await screen.findByText(/부산 중구/);

  expect(new Set(fakeApi.getRequests('get', '/search').map(({ query }) => query.q))).toEqual(
    new Set(['마루']),
  );
});

test('opens the result with the pressed region label', async () => {
  const { navigate } = await renderScreen(SearchScreen);
  typeQuery('마루');

  fireEvent.press(await screen.findByText(/부산 중구/));

  expect(navigate).toHaveBeenCalledWith('PlaceDetail', { placeId: 'place-2' });
});

test("ranks around the map's centre when location is denied", async () => {
  await renderScreen(SearchScreen, {
    params: { mapCenter: { lat: 35.1, lon: 129 } },
    services: { location: createFakeLocation('denied') },
  });

  typeQuery('마루');
  await screen.findByText(/부산 중구/);

  expect(fakeApi.getRequests('get', '/search')[0]?.query).toMatchObject({
    lat: '35.1',
    lon: '129',
  });
});

test("the stored cache holds no search, whose key has the device's position", async () => {
  await renderScreen(SearchScreen);
  typeQuery('마루');
  await screen.findByText(/부산 중구/);

  const storedCache = serializeCache({
    buster: '',
    timestamp: 0,
    clientState: dehydrate(queryClient),
  });

  expect(storedCache).not.toContain('/search');
});

test('says when nothing matches', async () => {
  fakeApi.on('get', '/search', { items: [] });
  await renderScreen(SearchScreen);

  typeQuery('없는곳');

  expect(await screen.findByText('No places found. Register one?')).toBeOnTheScreen();
});

test('refuses a query over 60 characters without a request', async () => {
  await renderScreen(SearchScreen);

  typeQuery('가'.repeat(61));

  await screen.findByText('Search for at most 60 characters');
  expect(fakeApi.getRequests('get', '/search')).toEqual([]);
});

test('a category shortcut searches for that category', async () => {
  await renderScreen(SearchScreen);

  await pressControl('Hospital');

  await screen.findByText(/부산 중구/);
  expect(fakeApi.getRequests('get', '/search').at(-1)?.query.q).toBe('Hospital');
});

test('a recent search fills the field when pressed', async () => {
  await renderScreen(SearchScreen);
  submitQuery('성수 카페');
  typeQuery('');

  await pressControl('성수 카페');

  expect(screen.getByLabelText('Search places')).toHaveDisplayValue('성수 카페');
});

test('a recent search can be removed', async () => {
  await renderScreen(SearchScreen);
  submitQuery('성수 카페');
  typeQuery('');

  await pressControl('Remove 성수 카페');

  await waitFor(() => expect(screen.queryByText('성수 카페')).toBeNull());
});

test('offline, it does not show the results of the previous text', async () => {
  await renderScreen(SearchScreen);
  typeQuery('마루');
  await screen.findByText(/부산 중구/);
  act(() => onlineManager.setOnline(false));

  typeQuery('한낮');

  await waitFor(() => expect(screen.queryByText(/부산 중구/)).toBeNull());
});
