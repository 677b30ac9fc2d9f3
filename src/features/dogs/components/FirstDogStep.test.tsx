import { screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { installBackButton } from '@tests/androidBack';
import { buildDog } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { renderComponent } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { FirstDogStep } from './FirstDogStep';

async function renderStep(): Promise<jest.Mock> {
  const onComplete = jest.fn();
  await renderComponent(<FirstDogStep progress={<View />} onComplete={onComplete} />);
  return onComplete;
}

test('can be skipped', async () => {
  const onComplete = await renderStep();

  await pressControl('Skip');

  expect(onComplete).toHaveBeenCalled();
});

test("Android's back button returns from the code to the dog form", async () => {
  const pressBackButton = installBackButton();
  await renderStep();
  await pressControl('Enter a code');

  pressBackButton();

  expect(await screen.findByText('Tell us about your dog')).toBeOnTheScreen();
});

test('an invited carer joins instead of adding a dog', async () => {
  fakeApi.on('post', '/invites/accept', buildDog());
  const onComplete = await renderStep();

  await pressControl('Enter a code');
  await enterText('Invitation code', 'K7M2QX');
  await pressControl('Join');

  await waitFor(() => expect(onComplete).toHaveBeenCalled());
});
