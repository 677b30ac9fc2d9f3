import { screen } from '@testing-library/react-native';

import { buildReview } from '@tests/contributions';
import { fakeApi } from '@tests/fakeApi';
import { buildPlaceSummary } from '@tests/places';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { MyPlacesScreen } from './MyPlacesScreen';
import { MyReviewsScreen } from './MyReviewsScreen';
import { SentInvitationsScreen } from './SentInvitationsScreen';

const createdAt = '2027-01-13T12:00:00+09:00';

test('one of my places opens its detail', async () => {
  const place = buildPlaceSummary({ name: 'My Café' });
  fakeApi.on('get', '/me/places', { items: [place], nextCursor: null });
  const { navigate } = await renderScreen(MyPlacesScreen);

  await pressControl(/My Café/);

  expect(navigate).toHaveBeenCalledWith('PlaceDetail', { placeId: place.id });
});

test('one of my reviews opens its place', async () => {
  const review = { ...buildReview(), placeName: 'Maru Café', placeCategory: 'cafe' as const };
  fakeApi.on('get', '/me/reviews', { items: [review], nextCursor: null });
  const { navigate } = await renderScreen(MyReviewsScreen);

  await pressControl(/Maru Café/);

  expect(navigate).toHaveBeenCalledWith('PlaceDetail', { placeId: review.placeId });
});

test.each([
  ['/me/places', MyPlacesScreen, "You haven't registered a place"],
  ['/me/reviews', MyReviewsScreen, "You haven't written a review"],
  ['/me/referrals', SentInvitationsScreen, 'No friends have joined yet'],
] as const)('an empty %s is explained', async (route, Screen, expectedText) => {
  fakeApi.on('get', route, { items: [], nextCursor: null });

  await renderScreen(Screen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('invitations list the friends who joined', async () => {
  const items = [{ id: 'referral', nickname: 'Mina', createdAt }];
  fakeApi.on('get', '/me/referrals', { items, nextCursor: null });

  await renderScreen(SentInvitationsScreen);

  expect(await screen.findByText('Mina')).toBeOnTheScreen();
});

test('invitations name who accepted a care-team code', async () => {
  const invite = { id: 'invite', code: 'ABC234', dogId: 'koko', dogName: 'Koko', createdAt };
  fakeApi.on('get', '/invites', {
    items: [{ ...invite, status: 'used', usedByNickname: 'Mina', expiresAt: createdAt }],
    nextCursor: null,
  });
  await renderScreen(SentInvitationsScreen);

  await pressControl('Care team', 'tab');

  expect(await screen.findByText('Mina · Jan 13, 2027')).toBeOnTheScreen();
});
