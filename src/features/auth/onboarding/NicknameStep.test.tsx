import { screen, waitFor } from '@testing-library/react-native';

import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { buildProfile } from '@tests/profile';
import { renderComponent } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { NicknameStep } from './NicknameStep';

async function submitStep(input: { pendingUrl?: string; typedCode?: string }): Promise<void> {
  await renderComponent(
    <NicknameStep progress={<></>} pendingUrl={input.pendingUrl} onComplete={jest.fn()} />,
    { profile: { nickname: null } },
  );
  await enterText('Nickname', '새친구');
  if (input.typedCode) await enterText('Referral code', input.typedCode);
  await pressControl('Next');
}

test.each([
  [{ typedCode: '7kq2 m9xa' }, '7KQ2M9XA'],
  [{ pendingUrl: 'sallang://referral/7KQ2M9XA' }, '7KQ2M9XA'],
  [{ pendingUrl: 'sallang://privacy' }, undefined],
])('with %j, sends the referral code %s', async (input, referralCode) => {
  fakeApi.on('post', '/me/nickname', buildProfile());

  await submitStep(input);

  await waitFor(() => {
    const [request] = fakeApi.getRequests('post', '/me/nickname');
    expect(request?.body).toEqual({ nickname: '새친구', referralCode });
  });
});

test('explains a code of the wrong length', async () => {
  await submitStep({ typedCode: '7KQ2' });

  expect(await screen.findByText('A referral code has 8 letters and digits')).toBeOnTheScreen();
});

test('explains an unknown code', async () => {
  fakeApi.on('post', '/me/nickname', () =>
    createValidationResponse('referralCode', 'invalid_referral_code'),
  );

  await submitStep({ typedCode: 'ZZZZZZZZ' });

  expect(await screen.findByText(/No such code/)).toBeOnTheScreen();
});
