import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { fakeApi } from '@tests/fakeApi';
import { createFakeLocation, SEONGSU } from '@tests/fakeDeviceServices';
import { createFakeNotifications } from '@tests/fakeNotifications';
import { buildProfile } from '@tests/profile';
import { renderComponent, renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { HomeAreaStep } from '../components/HomeAreaStep';
import type { Region } from '../regionNames';
import { HomeAreaScreen } from './HomeAreaScreen';

const CENTER = { lat: 37.54, lon: 127.04 };
const REGION: Region = {
  code: '1120011400',
  region1: '서울특별시',
  region2: '성동구',
  region3: '성수동1가',
  region1En: 'Seoul',
  region2En: 'Seongdong-gu',
  region3En: 'Seongsu-dong 1-ga',
  label: '서울 성동구 성수동1가',
  address: '서울특별시 성동구 성수동1가',
  ...CENTER,
};

function listSavedBodies(): object[] {
  return fakeApi.getRequests('patch', '/me').map(({ body }) => body);
}

beforeEach(() => {
  fakeApi.on('get', '/regions', { items: [REGION] });
  fakeApi.on('get', '/regions/reverse', REGION);
  fakeApi.on('patch', '/me', ({ body }) => buildProfile({ homeArea: body.homeArea }));
});

test('saves the centre of a searched neighbourhood', async () => {
  const { isClosed } = await renderScreen(HomeAreaScreen);

  fireEvent.changeText(screen.getByLabelText('Find a neighbourhood'), '성수');
  fireEvent.press(await screen.findByText('Seongsu-dong 1-ga'));

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(listSavedBodies()).toEqual([{ homeArea: CENTER }]);
});

test('two taps on a neighbourhood complete one onboarding step', async () => {
  const onComplete = jest.fn();
  await renderComponent(<HomeAreaStep progress={<></>} onComplete={onComplete} />);
  fireEvent.changeText(screen.getByLabelText('Find a neighbourhood'), '성수');
  const row = await screen.findByText('Seongsu-dong 1-ga');

  fireEvent.press(row);
  fireEvent.press(row);

  await waitFor(() => expect(listSavedBodies()).toHaveLength(2));
  await waitFor(() => expect(onComplete).toHaveBeenCalledTimes(1));
});

test('the onboarding step makes room for results while the keyboard is open', async () => {
  jest.mocked(useKeyboardState).mockReturnValueOnce(true);

  await renderComponent(<HomeAreaStep progress={<></>} onComplete={jest.fn()} />);

  expect(screen.queryByText('Where do you walk?')).toBeNull();
});

test('saves the current location', async () => {
  const { isClosed } = await renderScreen(HomeAreaScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Use current location' }));

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(listSavedBodies()).toEqual([{ homeArea: SEONGSU }]);
});

test('asks for notifications, which lost-dog alerts need, after saving', async () => {
  const notifications = createFakeNotifications('undetermined');
  await renderScreen(HomeAreaScreen, { services: { notifications } });

  await pressControl('Use current location');

  await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
});

test('does not save a location outside Korea', async () => {
  fakeApi.fail('get', '/regions/reverse', 404, 'outside_korea');
  await renderScreen(HomeAreaScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Use current location' }));

  expect(await screen.findByText(/Korea/)).toBeOnTheScreen();
  expect(listSavedBodies()).toEqual([]);
});

test('offers the search when location is denied', async () => {
  await renderScreen(HomeAreaScreen, { services: { location: createFakeLocation('denied') } });

  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
});

test('clears the home area', async () => {
  await renderScreen(HomeAreaScreen, { profile: { homeArea: CENTER, homeRegion: REGION } });

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  await waitFor(() => expect(screen.queryByText('Seongsu-dong 1-ga')).toBeNull());
  expect(listSavedBodies()).toEqual([{ homeArea: null }]);
});
