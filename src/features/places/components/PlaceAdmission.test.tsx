import { fireEvent, screen } from '@testing-library/react-native';

import type { Dog } from '@/features/dogs/queries';
import { buildDog, stubDogs } from '@tests/careFixtures';
import { buildPlaceSummary } from '@tests/places';
import { renderComponent } from '@tests/renderScreen';

import { summarizeAdmission } from '../admission';
import { PlaceAdmissionCard, PlaceAdmissionLine } from './PlaceAdmission';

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

function stubMediumDog(weightKg: Dog['weightKg']): void {
  stubDogs([buildDog({ size: 'medium', weightKg })]);
}

test.each([
  [10, 'under', "Koko can't go in", UNDER_10_KG],
  [10, 'up to', 'Koko can go in with you', UP_TO_10_KG],
  [10.01, 'up to', "Koko can't go in", UP_TO_10_KG],
])('%s kg at "%s 10 kg" reads "%s"', async (weightKg, _bound, expectedTitle, place) => {
  stubMediumDog(weightKg);

  await renderComponent(<PlaceAdmissionCard place={place} />);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('asks for the weight when the limit lies inside the size class', async () => {
  stubMediumDog(null);
  const { navigate } = await renderComponent(<PlaceAdmissionCard place={UP_TO_10_KG} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Add the weight' }));

  expect(navigate).toHaveBeenCalledWith('DogEditor', { dogId: 'koko' });
});

test('a place without a size policy says so, beside its free-text restrictions', async () => {
  stubMediumDog(12);

  await renderComponent(
    <PlaceAdmissionLine place={buildPlaceSummary({ petPolicy: '맹견 불가' })} />,
  );

  expect(await screen.findByText(/^Admits dogs, size limit unknown.*맹견 불가$/)).toBeOnTheScreen();
});

test('switching the dog changes the answer', async () => {
  stubDogs([buildDog(), buildDog({ id: 'ruby', name: 'Ruby', size: 'large', weightKg: 27 })]);
  await renderComponent(<PlaceAdmissionCard place={UNDER_10_KG} />);
  await screen.findByText('Koko can go in with you');

  fireEvent.press(screen.getByRole('button', { name: 'Switch dog' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Ruby' }));

  expect(await screen.findByText(/^27 kg is outside the limit/)).toBeOnTheScreen();
});

test.each([
  [
    'allowed',
    buildPlaceSummary({ admission: { small: allowed, medium: allowed, large: allowed } }),
  ],
  ['unknown', UNDER_10_KG],
])('without a dog the answer is %s', (expectedStatus, place) => {
  expect(summarizeAdmission(place, undefined).status).toBe(expectedStatus);
});

test('an unknown size limit is stated once', async () => {
  stubMediumDog(12);

  await renderComponent(<PlaceAdmissionLine place={buildPlaceSummary({ indoor: true })} />);

  expect(await screen.findByText('Admits dogs, size limit unknown · Indoor OK')).toBeOnTheScreen();
});
