import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { setSeoulTime } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { buildPlaceDetail } from '@tests/places';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { PendingPlaceCard } from './PendingPlaceCard';
import { PlaceAccuracyCard } from './PlaceAccuracyCard';

const pendingPlace = buildPlaceDetail({ status: 'pending', confirmationCount: 1 });

beforeEach(() => {
  setSeoulTime('12:00');
  const confirmation = { status: 'pending', confirmationCount: 2, lastConfirmedAt: null } as const;
  fakeApi.on('post', '/places/{place_id}/confirm', confirmation);
});
afterEach(() => jest.useRealTimers());

test('confirms a pending place', async () => {
  await renderComponent(<PendingPlaceCard place={pendingPlace} />);

  await pressControl('Confirm this place');

  expect(await screen.findByText('Thanks for confirming')).toBeOnTheScreen();
});

test.each([{ isCreator: true }, { ownConfirmedAt: '2027-01-01T00:00:00Z' }])(
  'shows the progress but no button with %j',
  async (viewerState) => {
    await renderComponent(<PendingPlaceCard place={{ ...pendingPlace, ...viewerState }} />);

    expect(screen.getByText('1/3')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm this place' })).toBeNull();
  },
);

test('says that a confirmation needs a connection', async () => {
  await renderComponent(<PlaceAccuracyCard place={buildPlaceDetail()} />);
  act(() => onlineManager.setOnline(false));

  await pressControl('Still correct');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('shows the date of the last confirmation in Seoul', async () => {
  const place = buildPlaceDetail({ lastConfirmedAt: '2027-01-09T16:00:00Z' });
  await renderComponent(<PlaceAccuracyCard place={place} />);

  expect(screen.getByText('Last confirmed Jan 10, 2027')).toBeOnTheScreen();
});

test('offers one confirmation a day', async () => {
  const place = buildPlaceDetail({ ownConfirmedAt: new Date().toISOString() });
  await renderComponent(<PlaceAccuracyCard place={place} />);

  expect(screen.getByRole('button', { name: 'Confirmed today' })).toBeDisabled();
});

test('opens the error report of the chosen field', async () => {
  const { navigate } = await renderComponent(<PlaceAccuracyCard place={buildPlaceDetail()} />);

  await pressControl('Report an error');
  await pressControl('The hours are wrong');

  expect(navigate).toHaveBeenCalledWith('ErrorReport', { placeId: 'place-1', field: 'hours' });
});
