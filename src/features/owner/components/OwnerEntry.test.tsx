import { screen } from '@testing-library/react-native';

import { buildPlaceDetail } from '@tests/places';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { OwnerEntry } from './OwnerEntry';

test.each([
  [/Claim as owner/, 'ClaimShop', {}],
  [/Taken over this shop/, 'ClaimShop', { isOwnerVerified: true }],
  [/Manage my shop/, 'Shop', { isOwnerVerified: true, isOwner: true }],
])('%s opens %s', async (name, routeName, ownership) => {
  const { navigate } = await renderComponent(<OwnerEntry place={buildPlaceDetail(ownership)} />);

  await pressControl(name);

  expect(navigate).toHaveBeenCalledWith(routeName, { placeId: 'place-1' });
});

test('a closed place cannot be claimed', async () => {
  await renderComponent(<OwnerEntry place={buildPlaceDetail({ status: 'closed' })} />);

  expect(screen.queryByText('Claim as owner')).toBeNull();
});
