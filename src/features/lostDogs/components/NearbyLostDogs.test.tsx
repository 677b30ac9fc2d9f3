import { fireEvent, screen } from '@testing-library/react-native';

import { buildLostReport, stubOpenReports } from '@tests/lostReports';
import { renderComponent } from '@tests/renderScreen';

import { NearbyLostDogs } from './NearbyLostDogs';

test('shows the distance from the home area and the landmark', async () => {
  stubOpenReports([buildLostReport()]);
  await renderComponent(<NearbyLostDogs />, {
    profile: { homeArea: { lat: 37.5512, lon: 127.037 } },
  });

  expect(await screen.findByText(/^800m · .+ · Gate 3$/)).toBeOnTheScreen();
});

test.each([
  [/Bori is missing/, 'LostReport'],
  ['Report a sighting of Bori', 'ReportSighting'],
])('"%s" opens %s', async (name, expectedRoute) => {
  stubOpenReports([buildLostReport()]);
  const { navigate } = await renderComponent(<NearbyLostDogs />);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(navigate).toHaveBeenCalledWith(expectedRoute, { reportId: 'report-1' });
});

test('collapses all but two reports', async () => {
  stubOpenReports(['1', '2', '3'].map((id) => buildLostReport({ id })));
  await renderComponent(<NearbyLostDogs />);
  expect(await screen.findAllByText('Bori is missing')).toHaveLength(2);

  fireEvent.press(screen.getByRole('button', { name: 'Show 1 more' }));

  expect(screen.getAllByText('Bori is missing')).toHaveLength(3);
});
