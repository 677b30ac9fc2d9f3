import { fireEvent, screen } from '@testing-library/react-native';

import { buildLostReport, stubOpenReports } from '@tests/lostReports';
import { renderComponent } from '@tests/renderScreen';

import { ReportLostDogRow } from './ReportLostDogRow';

test.each([
  ['koko', 'Report a lost dog', 'ReportLostDog', { dogId: 'koko' }],
  ['bori', 'View the open report', 'LostReport', { reportId: 'report-1' }],
])('for %s, offers "%s"', async (dogId, title, expectedRoute, expectedParams) => {
  stubOpenReports([buildLostReport()]);
  const { navigate } = await renderComponent(<ReportLostDogRow dogId={dogId} />);

  fireEvent.press(await screen.findByText(title));

  expect(navigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});
