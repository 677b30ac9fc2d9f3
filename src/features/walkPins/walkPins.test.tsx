import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { MapScreen } from '@/features/map/screens/MapScreen';
import { fakeApi } from '@tests/fakeApi';
import { SEONGSU } from '@tests/fakeDeviceServices';
import { buildPlaceSummary } from '@tests/places';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import type { WalkPin } from './queries';

const walkPin: WalkPin = {
  id: 'pin-1',
  lat: 37.53,
  lon: 127.04,
  createdAt: '2027-01-10T03:00:00Z',
};

async function renderMap(...walkPins: WalkPin[]): ReturnType<typeof renderScreen> {
  fakeApi.on('get', '/places', { places: [buildPlaceSummary()], clusters: [] });
  fakeApi.on('get', '/walk-pins', { items: walkPins, nextCursor: null });
  fakeApi.on('post', '/walk-pins', walkPin);
  const result = await renderScreen(MapScreen);
  await waitFor(() => expect(screen.getByTestId('map').props.camera).toMatchObject(SEONGSU));
  return result;
}

test('drops a walk pin at the chosen point', async () => {
  await renderMap();

  await pressControl('Drop a walk pin');
  await pressControl('Use this location');

  await screen.findByText(/Walk pin dropped/);
  expect(fakeApi.getRequests('post', '/walk-pins')[0]?.body).toMatchObject(SEONGSU);
});

test('keeps an offline walk pin for a retry', async () => {
  await renderMap();
  await pressControl('Drop a walk pin');
  act(() => onlineManager.setOnline(false));
  await pressControl('Use this location');
  await screen.findByText("You're offline");
  act(() => onlineManager.setOnline(true));

  await pressControl('Try again');

  await waitFor(() => expect(fakeApi.getRequests('post', '/walk-pins')).toHaveLength(1));
});

test('deletes a walk pin after confirming', async () => {
  await renderMap(walkPin);
  await pressControl('Walk pin, Jan 10, 2027');
  fakeApi.on('delete', '/walk-pins/{pin_id}', null);
  fakeApi.on('get', '/walk-pins', { items: [], nextCursor: null });

  await pressControl('Delete pin');
  await pressControl('Delete');

  await waitFor(() => expect(screen.queryByTestId('marker-walk_pin')).toBeNull());
});
