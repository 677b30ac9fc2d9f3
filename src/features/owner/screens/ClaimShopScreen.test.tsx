import { act, screen, waitFor } from '@testing-library/react-native';

import { servePlace } from '@tests/contributions';
import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { createFakePhotos } from '@tests/fakePhotos';
import { addDocument, buildShop, DOCUMENT_URL, serveShops } from '@tests/ownerFixtures';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { ClaimShopScreen } from './ClaimShopScreen';

const params = { placeId: 'place-1' };

beforeEach(() => {
  servePlace();
  serveShops();
  fakeApi.on('post', '/owner-claims', buildShop({ status: 'pending' }).claim);
});

test('sends the document and the note, and opens the dashboard', async () => {
  const { navigate } = await renderScreen(ClaimShopScreen, { params });
  await addDocument();
  await enterText('Note to the moderator', 'I am the owner');

  await pressControl('Send claim');

  await waitFor(() => expect(navigate).toHaveBeenCalledWith('Shop', params));
  expect(fakeApi.getRequests('post', '/owner-claims')[0]?.body).toMatchObject({
    ...params,
    documentUrl: DOCUMENT_URL,
    note: 'I am the owner',
  });
});

test('needs a document', async () => {
  await renderScreen(ClaimShopScreen, { params });

  await pressControl('Send claim');

  expect(await screen.findByText('Add a photo of the document')).toBeOnTheScreen();
});

test('an expired upload is reported on the document, and the note stays', async () => {
  fakeApi.on('post', '/owner-claims', () =>
    createValidationResponse('documentUrl', 'invalid_photo'),
  );
  await renderScreen(ClaimShopScreen, { params });
  await addDocument();
  await enterText('Note to the moderator', 'I am the owner');

  await pressControl('Send claim');

  expect(await screen.findByText(/A photo has expired/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I am the owner')).toBeOnTheScreen();
});

test('a pending claim replaces the form', async () => {
  serveShops(buildShop({ status: 'pending' }));

  await renderScreen(ClaimShopScreen, { params });

  expect(await screen.findByText('You have already claimed this shop.')).toBeOnTheScreen();
  expect(screen.queryByText('Send claim')).toBeNull();
});

test('warns that an own review will be hidden', async () => {
  servePlace({ ownReviewId: 'review-1' });

  await renderScreen(ClaimShopScreen, { params });

  expect(await screen.findByText(/your own review of this shop is hidden/)).toBeOnTheScreen();
});

test('explains denied camera and photo permissions', async () => {
  const services = { photos: createFakePhotos(['camera', 'library']) };

  await renderScreen(ClaimShopScreen, { params, services });

  expect(await screen.findByText(/Allow the camera or photos/)).toBeOnTheScreen();
});

test('going back with a document asks first', async () => {
  const { goBack, isClosed } = await renderScreen(ClaimShopScreen, { params });
  await addDocument();

  await act(async () => goBack());

  expect(isClosed()).toBe(false);
});
