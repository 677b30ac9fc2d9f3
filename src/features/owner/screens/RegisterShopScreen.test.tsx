import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/client';
import { fakeApi } from '@tests/fakeApi';
import { SEONGSU } from '@tests/fakeDeviceServices';
import { addDocument, buildShop, DOCUMENT_URL } from '@tests/ownerFixtures';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { RegisterShopScreen } from './RegisterShopScreen';

const region = { address: '서울특별시 성동구 성수동2가' } as Schemas['RegionResponse'];

beforeEach(() => {
  fakeApi.on('get', '/regions/reverse', region);
  fakeApi.on('post', '/shops', buildShop({ status: 'pending' }).claim);
});

test('sends the place and the document in one request', async () => {
  const { navigate } = await renderScreen(RegisterShopScreen, { params: SEONGSU });
  await screen.findByDisplayValue(region.address);
  await addDocument();
  await enterText('Name', 'Maru');

  await pressControl('Register and claim');

  await waitFor(() => expect(navigate).toHaveBeenCalled());
  const body = fakeApi.getRequests('post', '/shops')[0]?.body;
  expect(body).toMatchObject({
    ...SEONGSU,
    name: 'Maru',
    documentUrl: DOCUMENT_URL,
    photoUrls: [],
  });
  expect(navigate).toHaveBeenCalledWith('Shop', { placeId: body?.id });
});

test('sends nothing without a document', async () => {
  await renderScreen(RegisterShopScreen, { params: SEONGSU });
  await enterText('Name', 'Maru');

  await pressControl('Register and claim');

  expect(await screen.findByText('Add a photo of the document')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/shops')).toHaveLength(0);
});
