import { setStringAsync } from 'expo-clipboard';

import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { ReferralCard } from './ReferralCard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the code', async () => {
  await renderComponent(<ReferralCard />);

  await pressControl('Copy referral code');

  expect(setStringAsync).toHaveBeenCalledWith('K0K0M4MA');
});

test('shares the link', async () => {
  const { services } = await renderComponent(<ReferralCard />);

  await pressControl('Share referral code');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('sallang://referral/K0K0M4MA'),
  );
});
