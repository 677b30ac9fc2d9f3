import { screen } from '@testing-library/react-native';

import { buildDog, stubDogs } from '@tests/careFixtures';
import { buildPlaceSummary } from '@tests/places';
import { renderComponent } from '@tests/renderScreen';

import { PlaceAdmissionLine } from './PlaceAdmissionLine';

test('shows the answer with the conditions and the free-text restrictions', async () => {
  stubDogs([buildDog()]);
  const place = buildPlaceSummary({ indoor: true, petPolicy: '맹견 불가' });

  await renderComponent(<PlaceAdmissionLine place={place} />);

  expect(await screen.findByText('Admits dogs, size limit unknown')).toBeOnTheScreen();
  expect(screen.getByText('Indoor OK')).toBeOnTheScreen();
  expect(screen.getByText('맹견 불가')).toBeOnTheScreen();
});
