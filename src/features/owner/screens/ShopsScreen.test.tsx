import { screen } from '@testing-library/react-native';

import { i18n } from '@/locales/i18n';
import { fakeApi } from '@tests/fakeApi';
import { buildShop, serveShops } from '@tests/ownerFixtures';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { ShopsScreen } from './ShopsScreen';

test('shows the blue check on an approved shop only', async () => {
  serveShops(buildShop(), buildShop({ status: 'pending' }, { id: 'place-2', name: 'Dubu' }));

  await renderScreen(ShopsScreen);

  expect(await screen.findByText('In review')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Verified owner')).toHaveLength(1);
});

test('opens the dashboard of a shop', async () => {
  serveShops(buildShop());
  const { navigate } = await renderScreen(ShopsScreen);

  await pressControl(/Maru/);

  expect(navigate).toHaveBeenCalledWith('Shop', { placeId: 'place-1' });
});

test('explains the benefits to a user without a shop', async () => {
  serveShops();

  await renderScreen(ShopsScreen);

  expect(await screen.findByText('A blue check by your name')).toBeOnTheScreen();
});

test('a registration starts from a point on the map', async () => {
  serveShops();
  const { navigate } = await renderScreen(ShopsScreen);

  await pressControl(/Register a new shop/);
  await pressControl(i18n.t('map.picker.confirm'));

  const coordinate = { lat: expect.any(Number), lon: expect.any(Number) };
  expect(navigate).toHaveBeenCalledWith('RegisterShop', coordinate);
});

test('retries after a failure', async () => {
  fakeApi.fail('get', '/me/shops', 400, 'unknown');
  await renderScreen(ShopsScreen);
  await screen.findByText("Couldn't load your shops");
  serveShops(buildShop());

  await pressControl(i18n.t('common.retry'));

  expect(await screen.findByText('Maru')).toBeOnTheScreen();
});
