import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { queryClient } from '@/services/api/queryClient';
import { defaultCamera } from '@/services/device/map/mapView';
import { fakeApi } from '@tests/fakeApi';
import { createFakeLocation, SEONGSU } from '@tests/fakeDeviceServices';
import { buildPlaceSummary } from '@tests/places';
import { renderScreen } from '@tests/renderScreen';

import { emptyFilters } from '../filters';
import { PlaceListScreen } from './PlaceListScreen';

// Gives the list a 900 pt window and 100 pt rows, as Jest lays nothing out.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const params = { bbox: '127,37,128,38', filters: emptyFilters };
const place = buildPlaceSummary({ lat: SEONGSU.lat + 0.0029 });

beforeEach(() => fakeApi.on('get', '/places/nearest', { items: [place], nextCursor: null }));

test('sorts by the distance from the device and shows it', async () => {
  await renderScreen(PlaceListScreen, { params });

  await screen.findByText('Open · 320m');

  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/places/nearest').at(-1)?.query).toMatchObject({
      bbox: params.bbox,
      lat: String(SEONGSU.lat),
    }),
  );
});

test('a list of 1,000 places mounts only the rows near the screen', async () => {
  const items = range(1000).map((index) =>
    buildPlaceSummary({ id: `${index}`, name: `Place ${index}` }),
  );
  fakeApi.on('get', '/places/nearest', { items, nextCursor: null });

  await renderScreen(PlaceListScreen, { params });

  await screen.findByText('Place 8');
  expect(screen.getAllByTestId('place-row').length).toBeLessThan(30);
});

test('with location denied it hides the nearby sort and offers Settings', async () => {
  await renderScreen(PlaceListScreen, {
    params,
    services: { location: createFakeLocation('denied') },
  });

  await screen.findByRole('button', { name: 'Open Settings' });

  expect(screen.queryByRole('radio', { name: 'Nearby' })).toBeNull();
});

test('offline, it lists the places of the last map view', async () => {
  onlineManager.setOnline(false);
  queryClient.setQueryData(['device', 'lastMapView'], {
    camera: defaultCamera,
    filters: emptyFilters,
    viewport: { places: [place], clusters: [] },
  });

  await renderScreen(PlaceListScreen, { params });

  expect(await screen.findByText('Maru')).toBeOnTheScreen();
});
