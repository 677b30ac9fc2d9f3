import { screen } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { buildPhotoCard } from '@tests/photoCards';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { PhotoCardsScreen } from './PhotoCardsScreen';

test('a visited place opens its card', async () => {
  fakeApi.on('get', '/photo-cards', { items: [buildPhotoCard()], nextCursor: null });
  const { navigate } = await renderScreen(PhotoCardsScreen);

  await pressControl(/Maru Café/);

  expect(navigate).toHaveBeenCalledWith('PhotoCard', { dogId: 'koko', placeId: 'maru' });
});

test('says how to get the first card', async () => {
  fakeApi.on('get', '/photo-cards', { items: [], nextCursor: null });

  await renderScreen(PhotoCardsScreen);

  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});
