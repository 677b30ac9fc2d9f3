import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDog, stubDogs } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { buildPlaceSummary } from '@tests/places';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { VisitActionButton } from './VisitActionButton';

async function openSheet(): Promise<void> {
  await renderComponent(<VisitActionButton place={buildPlaceSummary()} />);
  await pressControl('Visit');
}

beforeEach(() => {
  stubDogs([buildDog(), buildDog({ id: 'ruby', name: 'Ruby' })]);
  fakeApi.on('get', '/places/{place_id}/visits', { items: [], nextCursor: null });
  fakeApi.on('post', '/visits', ({ body }) => ({
    ...body,
    visitCount: 2,
    isCounted: true,
    newTitle: null,
  }));
});

test('records a visit for several dogs', async () => {
  await openSheet();

  await pressControl('Ruby', 'checkbox');
  await pressControl('Record a visit');

  expect(await screen.findByText('Visit recorded for Koko·Ruby')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/visits').map(({ body }) => body.dogId)).toEqual([
    'koko',
    'ruby',
  ]);
});

test('a dog that visited today cannot be recorded again', async () => {
  const items = [{ dogId: 'koko', visitCount: 3, hasVisitedToday: true }];
  fakeApi.on('get', '/places/{place_id}/visits', { items, nextCursor: null });

  await openSheet();

  expect(await screen.findByText('3 visits · recorded today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record a visit' })).toBeDisabled();
});

test('says so when offline', async () => {
  await openSheet();
  const submitButton = await screen.findByRole('button', { name: 'Record a visit' });
  act(() => onlineManager.setOnline(false));

  fireEvent.press(submitButton);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('asks for a dog when the user has none', async () => {
  stubDogs([]);

  await openSheet();

  expect(await screen.findByText('Add a dog to record visits')).toBeOnTheScreen();
});
