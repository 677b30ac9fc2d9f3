import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import { fakeApi } from '@tests/fakeApi';
import { createFakePhotos, PICKED_PHOTO_URI } from '@tests/fakePhotos';
import { buildPhotoCard } from '@tests/photoCards';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import type { PhotoCard } from '../titles';
import { PhotoCardScreen } from './PhotoCardScreen';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///card.png'),
}));

const params = { dogId: 'koko', placeId: 'maru' };

function serveCard(overrides?: Partial<PhotoCard>): void {
  fakeApi.on('get', '/photo-cards/{dog_id}/{place_id}', buildPhotoCard(overrides));
}

test('shows the place, the visit count, the title and the way to the next title', async () => {
  serveCard();

  await renderScreen(PhotoCardScreen, { params });

  expect(await screen.findByLabelText('Maru Café · Koko · 3 visits · Regular')).toBeOnTheScreen();
  expect(screen.getByText('7 more to Local Legend')).toBeOnTheScreen();
});

test('shares the captured image', async () => {
  serveCard();
  const { services } = await renderScreen(PhotoCardScreen, { params });

  await pressControl('Share');

  const expectedFile = { uri: 'file:///card.png', mimeType: 'image/png', title: 'Maru Café' };
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledWith(expectedFile));
});

test("cannot share until the dog's photo has loaded", async () => {
  serveCard({ dogPhotoUrl: '/media/koko.jpg' });
  await renderScreen(PhotoCardScreen, { params });
  expect(await screen.findByRole('button', { name: 'Share' })).toBeDisabled();

  const photos = screen.getAllByTestId('card-photo', { includeHiddenElements: true });
  photos.forEach((photo) => photo.props.onLoadEnd && fireEvent(photo, 'loadEnd'));

  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test("a picked photo replaces the dog's", async () => {
  serveCard({ dogPhotoUrl: '/media/koko.jpg' });
  await renderScreen(PhotoCardScreen, { params });

  await pressControl('Photo');
  await pressControl('Choose from library');

  await waitFor(() =>
    expect(screen.getByTestId('card-photo')).toHaveProp('source', { uri: PICKED_PHOTO_URI }),
  );
});

test('points to Settings when photos are denied', async () => {
  serveCard();
  await renderScreen(PhotoCardScreen, {
    params,
    services: { photos: createFakePhotos(['library']) },
  });

  await pressControl('Photo');

  expect(await screen.findByText('Allow photos in Settings')).toBeOnTheScreen();
});

test('says so when the capture fails', async () => {
  serveCard();
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('Out of memory'));
  await renderScreen(PhotoCardScreen, { params });

  await pressControl('Share');

  expect(await screen.findByText(/Couldn't share the card/)).toBeOnTheScreen();
});
