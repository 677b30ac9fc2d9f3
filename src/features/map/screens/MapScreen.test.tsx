import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { api } from '@/services/api/client';
import { persistOptions } from '@/services/api/persistOptions';
import { queryClient } from '@/services/api/queryClient';
import { defaultCamera } from '@/services/device/map/mapView';
import type { Camera } from '@/utils/mercator';
import { installBackButton } from '@tests/androidBack';
import { buildDog, stubDogs } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakeLocation, SEONGSU } from '@tests/fakeDeviceServices';
import { buildAdmissionTable, buildPlaceDetail, buildPlaceSummary } from '@tests/places';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { emptyFilters } from '../filters';
import { MapScreen } from './MapScreen';

const cafe = buildPlaceSummary({ rating: 4.7, reviewCount: 38 });
const busan = { lat: 35.1, lon: 129, zoom: 13 };
const lastView = {
  camera: busan,
  filters: emptyFilters,
  viewport: { places: [cafe], clusters: [] },
};

const getCamera = (): Camera => screen.getByTestId('map').props.camera;
const getViewportQueries = (): Record<string, string>[] =>
  fakeApi.getRequests('get', '/places').map(({ query }) => query);
const queryPopupButton = (): unknown => screen.queryByRole('button', { name: 'Details' });

async function renderCenteredMap(): ReturnType<typeof renderScreen> {
  const result = await renderScreen(MapScreen);
  await waitFor(() => expect(getCamera()).toMatchObject(SEONGSU));
  await screen.findByRole('button', { name: 'Search places', busy: false });
  return result;
}

function openPopup(): Promise<void> {
  return pressControl('Maru, Café');
}

beforeEach(() => fakeApi.on('get', '/places', { places: [cafe], clusters: [] }));

test('asks for location permission on first use and centres on the device', async () => {
  const location = createFakeLocation();
  jest.mocked(location.getPermission).mockResolvedValueOnce('undetermined');

  await renderScreen(MapScreen, { services: { location } });

  await waitFor(() => expect(getCamera()).toMatchObject(SEONGSU));
  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});

describe('before the position is known', () => {
  async function moveMapThenLocate(camera: Camera): Promise<void> {
    const location = createFakeLocation();
    let resolvePosition = (): void => {};
    const position = new Promise<typeof SEONGSU>((resolve) => {
      resolvePosition = () => resolve(SEONGSU);
    });
    jest.mocked(location.getCurrentCoordinate).mockReturnValue(position);
    await renderScreen(MapScreen, { services: { location } });
    fireEvent(await screen.findByTestId('map'), 'cameraChange', camera);
    resolvePosition();
    await waitFor(() => expect(screen.getByTestId('map').props.userLocation).toEqual(SEONGSU));
  }

  test("the platform's fitting of the first view does not prevent centring", async () => {
    await moveMapThenLocate({ ...defaultCamera, zoom: defaultCamera.zoom - 0.15 });

    expect(getCamera()).toMatchObject(SEONGSU);
  });

  test('a pan keeps the map where the user put it', async () => {
    await moveMapThenLocate(busan);

    expect(getCamera()).toEqual(busan);
  });
});

test('with location denied it opens on Seoul and hides the location button', async () => {
  await renderScreen(MapScreen, { services: { location: createFakeLocation('denied') } });

  await screen.findByRole('button', { name: 'List 1' });

  expect(getCamera()).toEqual(defaultCamera);
  expect(screen.queryByRole('button', { name: 'My location' })).toBeNull();
});

test('a marker opens a popup with the status, badge and rating', async () => {
  await renderCenteredMap();

  await openPopup();

  expect(screen.getByLabelText('Maru')).toHaveTextContent(/Maru.*Official.*Open.*4\.7/);
});

test('the popup leads to the place', async () => {
  const { navigate } = await renderCenteredMap();
  await openPopup();

  await pressControl('Details');

  expect(navigate).toHaveBeenCalledWith('PlaceDetail', { placeId: cafe.id });
});

test('the popup is announced with the answer for the dog', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderCenteredMap();

  await openPopup();

  expect(announce).toHaveBeenCalledWith('Maru, Admits dogs, size limit unknown');
});

test("the popup's handle closes it", async () => {
  await renderCenteredMap();
  await openPopup();

  await pressControl('Close');

  expect(queryPopupButton()).toBeNull();
});

test('a marker says that its place refuses the selected dog', async () => {
  stubDogs([buildDog()]);
  const place = { ...cafe, admission: buildAdmissionTable('not_allowed') };
  fakeApi.on('get', '/places', { places: [place], clusters: [] });

  await renderCenteredMap();

  expect(
    await screen.findByRole('button', { name: "Maru, Café, Koko can't go in" }),
  ).toBeOnTheScreen();
});

test("the size filter names the user's dog beside its size", async () => {
  stubDogs([buildDog({ size: 'medium' })]);
  await renderCenteredMap();

  await pressControl('Size');

  expect(await screen.findByText('Medium · under 25 kg · Koko')).toBeOnTheScreen();
});

test('a requested place opens with its popup, and the map does not move to the device', async () => {
  const place = buildPlaceDetail({ name: 'Haeundae', lat: busan.lat, lon: busan.lon });
  queryClient.setQueryData(
    api.queryOptions('get', '/places/{place_id}', { params: { path: { place_id: place.id } } })
      .queryKey,
    place,
  );

  await renderScreen(MapScreen, { params: { placeId: place.id, requestedAt: 1 } });

  await screen.findByRole('button', { name: 'Details' });
  await waitFor(() => expect(screen.getByTestId('map').props.userLocation).toEqual(SEONGSU));
  expect(getCamera().lon).toBe(busan.lon);
});

test.each(['press', 'longPress'])(
  'a %s on the empty map opens the registration',
  async (eventName) => {
    const emptyPoint = { lat: 37.56, lon: 127.07 };
    const { navigate } = await renderCenteredMap();

    fireEvent(screen.getByTestId('map'), eventName, emptyPoint);

    await waitFor(() => expect(navigate).toHaveBeenCalledWith('RegisterPlace', emptyPoint));
  },
);

test.each(['press', 'longPress'])(
  'a %s on the empty map only closes a popup',
  async (eventName) => {
    const { navigate } = await renderCenteredMap();
    fireEvent.press(screen.getByTestId('map'), SEONGSU);
    await screen.findByRole('button', { name: 'Details' });

    fireEvent(screen.getByTestId('map'), eventName, { lat: SEONGSU.lat + 0.005, lon: SEONGSU.lon });

    await waitFor(() => expect(queryPopupButton()).toBeNull());
    expect(navigate).not.toHaveBeenCalled();
  },
);

test("Android's back button closes the popup", async () => {
  const pressBack = installBackButton();
  const { isClosed } = await renderCenteredMap();
  await openPopup();

  pressBack();

  expect(queryPopupButton()).toBeNull();
  expect(isClosed()).toBe(false);
});

test('on a short phone the popup hides the filters and moves its marker above the centre', async () => {
  const originalWindow = Dimensions.get('window');
  Dimensions.set({ window: { ...originalWindow, width: 320, height: 568 } });
  await renderCenteredMap();

  await openPopup();

  expect(screen.queryByRole('checkbox', { name: 'Open now' })).toBeNull();
  expect(getCamera().lat).toBeLessThan(cafe.lat);
  await act(async () => Dimensions.set({ window: originalWindow }));
});

test('markers on one spot open a list', async () => {
  fakeApi.on('get', '/places', {
    places: [cafe, buildPlaceSummary({ id: 'place-2', name: 'Nuri' })],
    clusters: [],
  });
  await renderCenteredMap();

  await pressControl('2 places at this spot');

  expect(screen.getAllByTestId('place-row')).toHaveLength(2);
});

describe('a cluster', () => {
  beforeEach(() => {
    fakeApi.on('get', '/places', {
      places: [cafe],
      clusters: [{ lat: 37.55, lon: 127.06, placeCount: 41, bbox: [127, 37, 128, 38] }],
    });
  });

  test('counts toward the list button', async () => {
    await renderCenteredMap();

    expect(screen.getByRole('button', { name: 'List 42' })).toBeOnTheScreen();
  });

  test('zooms in when pressed', async () => {
    await renderCenteredMap();

    await pressControl('41 places');

    expect(getCamera()).toEqual({ lat: 37.55, lon: 127.06, zoom: 17.5 });
  });

  test('opens a list in a close view', async () => {
    const { navigate } = await renderCenteredMap();
    fireEvent(screen.getByTestId('map'), 'cameraChange', { ...SEONGSU, zoom: 19 });

    await pressControl('41 places');

    expect(navigate).toHaveBeenCalledWith('PlaceList', {
      bbox: '127,37,128,38',
      filters: emptyFilters,
    });
  });
});

test('sends the chosen filters', async () => {
  await renderCenteredMap();

  for (const name of ['Park', 'Open now', 'Indoor']) await pressControl(name, 'checkbox');
  await pressControl('Size');
  await pressControl(/^Large/);

  await waitFor(() =>
    expect(getViewportQueries().at(-1)).toMatchObject({
      category: 'park',
      openNow: 'true',
      indoor: 'true',
      dogSize: 'large',
    }),
  );
});

test('a pan that the map reports twice makes one request', async () => {
  await renderCenteredMap();
  const requestCount = getViewportQueries().length;

  fireEvent(screen.getByTestId('map'), 'cameraChange', busan);
  fireEvent(screen.getByTestId('map'), 'cameraChange', { ...busan, lat: busan.lat + 0.00001 });
  await screen.findByRole('button', { name: 'Search places', busy: false });

  expect(getViewportQueries()).toHaveLength(requestCount + 1);
});

test('keeps the markers and offers a retry when a request fails', async () => {
  await renderCenteredMap();
  fakeApi.fail('get', '/places');

  fireEvent(screen.getByTestId('map'), 'cameraChange', busan);

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByRole('button', { name: 'Maru, Café' })).toBeOnTheScreen();
});

test('offers to clear filters that match nothing', async () => {
  await renderCenteredMap();
  fakeApi.on('get', '/places', { places: [], clusters: [] });
  await pressControl('Park', 'checkbox');

  await pressControl('Clear filters');

  expect(screen.getByRole('checkbox', { name: 'Park' })).not.toBeChecked();
});

test('a warm start draws the stored view before any response', async () => {
  const storedCache = new QueryClient();
  storedCache.setQueryData(['device', 'lastMapView'], lastView);
  await persistQueryClientSave({
    ...persistOptions,
    queryClient: storedCache,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queryCache' }),
  });
  fakeApi.on('get', '/places', () => new Promise<never>(() => {}));

  await renderScreen(MapScreen);

  expect(await screen.findByRole('button', { name: 'Maru, Café' })).toBeOnTheScreen();
  expect(getCamera()).toEqual(busan);
});

test('offline, it opens on the last view under a banner', async () => {
  onlineManager.setOnline(false);
  queryClient.setQueryData(['device', 'lastMapView'], lastView);

  await renderScreen(MapScreen);

  await screen.findByRole('button', { name: 'Maru, Café' });
  await waitFor(() => expect(screen.getByTestId('map').props.userLocation).toEqual(SEONGSU));
  expect(getCamera()).toEqual(busan);
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('offline, it does not show markers that were loaded for other filters', async () => {
  await renderCenteredMap();
  act(() => onlineManager.setOnline(false));

  await pressControl('Park', 'checkbox');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Maru, Café' })).toBeNull());
});
