import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { buildPlaceSummary } from '@tests/places';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { SavedPlacesScreen } from './SavedPlacesScreen';

test('opens a saved place', async () => {
  fakeApi.on('get', '/me/saved-places', { items: [buildPlaceSummary()], nextCursor: null });
  const { navigate } = await renderScreen(SavedPlacesScreen);

  fireEvent.press(await screen.findByText('Maru'));

  expect(navigate).toHaveBeenCalledWith('PlaceDetail', { placeId: 'place-1' });
});

test('loads the next page at the end of the list', async () => {
  fakeApi.on('get', '/me/saved-places', ({ query }) =>
    query.cursor === 'second'
      ? { items: [buildPlaceSummary({ id: 'place-2', name: 'Nuri' })], nextCursor: null }
      : { items: [buildPlaceSummary()], nextCursor: 'second' },
  );
  await renderScreen(SavedPlacesScreen);

  fireEvent(await screen.findByText('Maru'), 'endReached');

  expect(await screen.findByText('Nuri')).toBeOnTheScreen();
});

test('leads to search when nothing is saved', async () => {
  fakeApi.on('get', '/me/saved-places', { items: [], nextCursor: null });
  const { navigate } = await renderScreen(SavedPlacesScreen);

  await pressControl('Find a place');

  expect(navigate).toHaveBeenCalledWith('Search', undefined);
});
