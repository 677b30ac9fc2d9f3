import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildDog, stubDogs } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { DogEditorScreen } from './DogEditorScreen';

async function submitNewDog(weight: string): ReturnType<typeof renderScreen> {
  const result = await renderScreen(DogEditorScreen, { params: {} });
  await enterText('Name', 'Koko');
  await enterText('Weight', weight);
  await pressControl('Save');
  return result;
}

test('the weight chooses the size of a new dog', async () => {
  fakeApi.on('post', '/dogs', buildDog());

  const { isClosed } = await submitNewDog('10,0');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('post', '/dogs')[0]?.body).toMatchObject({
    size: 'medium',
    weightKg: 10,
  });
});

test('needs a size when there is no weight', async () => {
  await submitNewDog('');

  expect(await screen.findByText('Choose a size')).toBeOnTheScreen();
});

test('names the range of a weight', async () => {
  await submitNewDog('4200');

  expect(await screen.findByText('Enter a number from 0.1 to 120')).toBeOnTheScreen();
});

test('keeps what was typed when offline', async () => {
  act(() => onlineManager.setOnline(false));

  const { isClosed } = await submitNewDog('4');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Koko');
  expect(isClosed()).toBe(false);
});

test('an edit can clear the birthday and keeps the photo', async () => {
  stubDogs([buildDog({ birthday: '2023-04-02', photoUrl: '/media/koko.jpg' })]);
  fakeApi.on('put', '/dogs/{dog_id}', buildDog());
  const { isClosed } = await renderScreen(DogEditorScreen, { params: { dogId: 'koko' } });

  await pressControl('Clear birthday');
  await pressControl('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('put', '/dogs/{dog_id}')[0]?.body).toMatchObject({
    birthday: null,
    photoUrl: '/media/koko.jpg',
  });
});
