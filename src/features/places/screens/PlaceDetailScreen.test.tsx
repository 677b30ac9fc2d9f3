import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

import { setSeoulTime } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { buildPlaceDetail } from '@tests/places';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import type { PlaceDetail } from '../types';
import { PlaceDetailScreen } from './PlaceDetailScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const params = { placeId: 'place-1' };
const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

async function renderPlace(overrides: Partial<PlaceDetail> = {}): ReturnType<typeof renderScreen> {
  fakeApi.on('get', '/places/{place_id}', buildPlaceDetail(overrides));
  const result = await renderScreen(PlaceDetailScreen, { params });
  await screen.findByRole('heading', { name: 'Maru' });
  return result;
}

afterEach(() => jest.useRealTimers());

test('shows the rating and the verified check', async () => {
  await renderPlace({ rating: 4.7, reviewCount: 38, isOwnerVerified: true });

  expect(screen.getByLabelText('Rated 4.7, 38 reviews')).toBeOnTheScreen();
  expect(screen.getByLabelText('Verified owner')).toBeOnTheScreen();
});

test.each<[Partial<PlaceDetail>, string]>([
  [{ allowsSmall: true }, 'Small dogs OK'],
  [{ allowsLarge: false }, 'No large dogs'],
  [
    { allowsSmall: true, allowsMedium: true, weightLimit: { kg: 15, isInclusive: true } },
    'Medium dogs · Up to 15 kg',
  ],
  [{ indoor: null }, 'Indoor unknown'],
  [{ indoor: true, conditionsFromReviews: ['indoor'] }, 'Indoor OK (from reviews)'],
  [{ indoor: false }, 'Outdoor only'],
  [{ businessStatus: 'unknown' }, 'Hours unknown'],
  [{ petPolicy: '맹견 출입 불가' }, '맹견 출입 불가'],
  [{ parking: 'available' }, 'Parking available'],
  [{ status: 'pending', source: 'report', sourceBadge: 'report' }, 'Pending'],
  [{ locationPrecision: 'approximate' }, 'Approximate location'],
  [{ businessStatus: 'unknown', hoursText: '예약제 운영' }, '예약제 운영'],
  [{ checkInTime: '15:00', checkOutTime: '11:00' }, 'Check-in 15:00 · Check-out 11:00'],
])('for %j it shows "%s"', async (overrides, expectedText) => {
  await renderPlace(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("pressing today's hours shows the week", async () => {
  setSeoulTime('12:00');
  const dayHours = { open: '11:00', close: '21:00' };
  await renderPlace({ hours: { mon: dayHours }, todayHours: dayHours });

  await pressControl(/Today 11:00–21:00/);

  expect(screen.getAllByText('Day off')).toHaveLength(6);
});

test('the answer says when a guardian last confirmed it', async () => {
  await renderPlace({ lastConfirmedAt: new Date(Date.now() - 90 * 60_000).toISOString() });

  expect(screen.getByText(/Confirmed 1 hour ago/)).toBeOnTheScreen();
});

test('the header shows the name once it has scrolled out of view', async () => {
  await renderPlace();

  fireEvent.scroll(screen.getByText('Parking unknown'), {
    nativeEvent: { contentOffset: { y: 200 } },
  });

  expect(screen.getAllByText('Maru', { includeHiddenElements: true })).toHaveLength(2);
});

test('leads to the place on the map', async () => {
  const { navigate } = await renderPlace();

  await pressControl('Show on the map');

  expect(navigate).toHaveBeenCalledWith('Tabs', {
    screen: 'Map',
    params: expect.objectContaining(params),
  });
});

test('a place located only to its district has no map', async () => {
  await renderPlace({ locationPrecision: 'district' });

  expect(screen.queryByTestId('map')).toBeNull();
});

test("the shop's owner cannot review it", async () => {
  await renderPlace({ isOwner: true });

  expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
});

test('dials the phone number', async () => {
  await renderPlace({ phone: '02-000-0000' });

  await pressControl('Call');

  expect(openUrl).toHaveBeenLastCalledWith('tel:020000000');
});

test("opens directions to the coordinate in the platform's map app", async () => {
  await renderPlace();

  await pressControl('Directions');

  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps://?daddr=37.5446,127.0559',
      android: 'geo:0,0?q=37.5446,127.0559(Maru)',
    }),
  );
});

test("leaves the floor out of an approximate place's directions", async () => {
  await renderPlace({ locationPrecision: 'approximate', address: 'Sadang-ro 304(1F, 2F)' });

  await pressControl('Directions');

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(/=Sadang-ro%20304$/));
});

test('opens directions to the address of an approximate place', async () => {
  await renderPlace({ locationPrecision: 'approximate', address: 'A & B' });

  await pressControl('Directions');

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(/=A%20%26%20B$/));
});

test('copies the address', async () => {
  await renderPlace();

  await pressControl('Copy address');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('서울 성동구 서울숲길 00');
});

test('shares a link to the place', async () => {
  const { services } = await renderPlace();

  await pressControl('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('sallang://places/place-1'),
  );
});

test('saves the place', async () => {
  fakeApi.on('put', '/me/saved-places/{place_id}', null);
  await renderPlace();

  await pressControl('Save');

  await screen.findByText('Added to saved places');
  expect(screen.getByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
});

test('saving offline says so and leaves the place unsaved', async () => {
  await renderPlace();
  act(() => onlineManager.setOnline(false));

  await pressControl('Save');

  await screen.findAllByText("You're offline");
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen());
});

test('loads the place on retry after a failure', async () => {
  fakeApi.fail('get', '/places/{place_id}');
  await renderScreen(PlaceDetailScreen, { params });
  await screen.findByText("Couldn't load this place");
  fakeApi.on('get', '/places/{place_id}', buildPlaceDetail());

  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Maru' })).toBeOnTheScreen();
});
