import { screen } from '@testing-library/react-native';

import type { Title } from '@/features/photoCards/titles';
import { installBackButton } from '@tests/androidBack';
import { buildDog, stubDogs } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { buildPlaceSummary } from '@tests/places';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { VisitActionButton } from './VisitActionButton';

jest.mock('expo-haptics');

async function recordVisit(newTitle: Title | null): ReturnType<typeof renderComponent> {
  stubDogs([buildDog()]);
  fakeApi.on('post', '/visits', ({ body }) => ({
    ...body,
    visitCount: 3,
    isCounted: true,
    newTitle,
  }));
  const place = buildPlaceSummary({ id: 'maru' });
  const result = await renderComponent(<VisitActionButton place={place} />);
  await pressControl('Visit');
  await pressControl('Record a visit');
  await screen.findByText('Visit recorded for Koko');
  return result;
}

test('a new title is celebrated', async () => {
  await recordVisit('regular');

  expect(await screen.findByText('Regular')).toBeOnTheScreen();
});

test('the celebration leads to the card', async () => {
  const { navigate } = await recordVisit('regular');

  await pressControl("See Koko's photo card");

  expect(navigate).toHaveBeenCalledWith('PhotoCard', { dogId: 'koko', placeId: 'maru' });
});

test('a visit without a new title closes the sheet', async () => {
  await recordVisit(null);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test("Android's back button closes the celebration and not the screen", async () => {
  const pressBack = installBackButton();
  const { isClosed } = await recordVisit('regular');
  await screen.findByText('Regular');

  pressBack();

  expect(screen.queryByText('Regular')).toBeNull();
  expect(isClosed()).toBe(false);
});
