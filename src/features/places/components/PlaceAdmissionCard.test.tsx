import { screen } from '@testing-library/react-native';

import type { Dog } from '@/features/dogs/queries';
import { buildDog, stubDogs } from '@tests/careFixtures';
import { buildPlaceSummary } from '@tests/places';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import type { PlaceSummary } from '../types';
import { PlaceAdmissionCard } from './PlaceAdmissionCard';

const allowed = { status: 'allowed', reason: 'weight_limit' } as const;
const refused = { status: 'not_allowed', reason: 'weight_limit' } as const;

const UNDER_10_KG = buildPlaceSummary({
  weightLimit: { kg: 10, isInclusive: false },
  admission: { small: allowed, medium: refused, large: refused },
});
const UP_TO_10_KG = buildPlaceSummary({
  weightLimit: { kg: 10, isInclusive: true },
  admission: {
    small: allowed,
    medium: { status: 'unknown', reason: 'weight_limit', maxWeightKg: 10 },
    large: refused,
  },
});

function renderCard(place: PlaceSummary): ReturnType<typeof renderComponent> {
  return renderComponent(<PlaceAdmissionCard place={place} note={null} />);
}

function stubMediumDog(weightKg: Dog['weightKg']): void {
  stubDogs([buildDog({ size: 'medium', weightKg })]);
}

test.each([
  [10, 'under', "Koko can't go in", UNDER_10_KG],
  [10, 'up to', 'Koko can go in with you', UP_TO_10_KG],
  [10.01, 'up to', "Koko can't go in", UP_TO_10_KG],
])('%s kg at "%s 10 kg" reads "%s"', async (weightKg, _bound, expectedTitle, place) => {
  stubMediumDog(weightKg);

  await renderCard(place);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('asks for the weight when the limit lies inside the size class', async () => {
  stubMediumDog(null);
  const { navigate } = await renderCard(UP_TO_10_KG);

  await pressControl('Add the weight');

  expect(navigate).toHaveBeenCalledWith('DogEditor', { dogId: 'koko' });
});

test('switching the dog changes the answer', async () => {
  stubDogs([buildDog(), buildDog({ id: 'ruby', name: 'Ruby', size: 'large', weightKg: 27 })]);
  await renderCard(UNDER_10_KG);
  await screen.findByText('Koko can go in with you');

  await pressControl('Switch dog');
  await pressControl('Ruby', 'radio');

  expect(await screen.findByText(/^27 kg is outside the limit/)).toBeOnTheScreen();
});

test.each([
  ['break', 'Koko can go in once it opens'],
  ['not_yet_open', 'Koko can go in once it opens'],
  ['closed', 'Koko can go in once it opens'],
  ['unknown', 'Koko can go in with you'],
] as const)(
  'an admitted dog at businessStatus=%s reads "%s"',
  async (businessStatus, expectedTitle) => {
    stubMediumDog(10);

    await renderCard({ ...UP_TO_10_KG, businessStatus });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('a refused dog stays refused outside the hours', async () => {
  stubMediumDog(12);

  await renderCard({ ...UP_TO_10_KG, businessStatus: 'closed' });

  expect(await screen.findByText("Koko can't go in")).toBeOnTheScreen();
});

test('asks for a dog where the answer depends on its size', async () => {
  stubDogs([]);

  await renderCard({ ...UNDER_10_KG, allowsSmall: true });

  expect(await screen.findByRole('button', { name: 'Add your dog to check' })).toBeOnTheScreen();
});
