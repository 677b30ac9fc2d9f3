import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiBaseUrl } from '@/services/api/baseUrl';
import { fakeApi } from '@tests/fakeApi';
import { createFakeNotifications } from '@tests/fakeNotifications';
import { buildLostReport, buildSighting, stubLostReport } from '@tests/lostReports';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { LostReportScreen } from './LostReportScreen';

async function confirmFound(): Promise<void> {
  await pressControl('Mark as found');
  const dialog = await screen.findByLabelText('Is Bori back?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Mark as found' }));
}

test('shows a neighbour the flyer and the facts in Seoul time', async () => {
  await renderScreen(LostReportScreen, { params: stubLostReport() });

  expect(await screen.findByLabelText('Flyer for Bori')).toBeOnTheScreen();
  expect(screen.getByText('Wed, Jan 13 · 11:20')).toBeOnTheScreen();
  expect(screen.getByText('Seongsu-dong · Gate 3')).toBeOnTheScreen();
});

test("does not offer a neighbour the care team's sections", async () => {
  await renderScreen(LostReportScreen, { params: stubLostReport() });
  await screen.findByText('Bori is missing');

  expect(screen.queryByText('Sightings')).not.toBeOnTheScreen();
  expect(screen.queryByText('Mark as found')).not.toBeOnTheScreen();
});

test('dials the contact', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(LostReportScreen, { params: stubLostReport() });

  await pressControl('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:01000001234');
});

test.each([true, false])('shares the flyer as an image when isCareTeam=%s', async (isCareTeam) => {
  const params = stubLostReport({ isCareTeam });
  const { services } = await renderScreen(LostReportScreen, { params });

  await pressControl('Share flyer');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      uri: `${apiBaseUrl}/lost/token/flyer.jpg`,
      mimeType: 'image/jpeg',
      title: 'Bori is missing',
    }),
  );
});

test('shares the link of the public page', async () => {
  const { services } = await renderScreen(LostReportScreen, { params: stubLostReport() });

  await pressControl('Share link');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Bori is missing\nhttps://sallang.example/lost/token',
  );
});

test('offers a retry when the flyer fails to load', async () => {
  await renderScreen(LostReportScreen, { params: stubLostReport() });

  fireEvent(await screen.findByLabelText('Flyer for Bori'), 'error', {
    nativeEvent: { error: '503' },
  });
  await pressControl('Try again');

  expect(screen.getByLabelText('Flyer for Bori')).toBeOnTheScreen();
});

test('shows the care team each sighting on the map and in the list', async () => {
  await renderScreen(LostReportScreen, {
    params: stubLostReport({ isCareTeam: true }, [buildSighting()]),
  });

  expect(await screen.findByText('Ran towards the pond')).toBeOnTheScreen();
  expect(screen.getByTestId('marker-sighting')).toBeOnTheScreen();
});

test('tells the care team that there is no sighting yet', async () => {
  await renderScreen(LostReportScreen, { params: stubLostReport({ isCareTeam: true }) });

  expect(await screen.findByText(/^No sightings yet/)).toBeOnTheScreen();
});

test('warns the care team that sightings will be missed without notifications', async () => {
  await renderScreen(LostReportScreen, {
    params: stubLostReport({ isCareTeam: true }),
    services: { notifications: createFakeNotifications('denied') },
  });

  expect(await screen.findByText(/you'll miss new sightings/)).toBeOnTheScreen();
});

test("leads the care team to the dog's editor when the flyer has no photo", async () => {
  const params = stubLostReport({ isCareTeam: true });
  const { navigate } = await renderScreen(LostReportScreen, { params });

  await pressControl('Add photo');

  expect(navigate).toHaveBeenCalledWith('DogEditor', { dogId: 'bori' });
});

test('marks the dog found after a confirmation', async () => {
  fakeApi.on('patch', '/lost-reports/{report_id}', ({ body }) => buildLostReport(body));
  await renderScreen(LostReportScreen, { params: stubLostReport({ isCareTeam: true }) });

  await confirmFound();

  expect(await screen.findByText('Bori was found')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Flyer for Bori')).not.toBeOnTheScreen();
});

test('keeps the report open when marking it found fails', async () => {
  fakeApi.fail('patch', '/lost-reports/{report_id}');
  await renderScreen(LostReportScreen, { params: stubLostReport({ isCareTeam: true }) });

  await confirmFound();

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  expect(screen.getByText('Bori is missing')).toBeOnTheScreen();
});

test('closes the report from its menu', async () => {
  fakeApi.on('patch', '/lost-reports/{report_id}', ({ body }) => buildLostReport(body));
  await renderScreen(LostReportScreen, { params: stubLostReport({ isCareTeam: true }) });

  await pressControl('Lost-dog report options');
  await pressControl('Close report');
  const dialog = await screen.findByLabelText('Close this report?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Close report' }));

  expect(await screen.findByText('The report for Bori has closed')).toBeOnTheScreen();
});

test('offers a way back from an ended report', async () => {
  await renderScreen(LostReportScreen, { params: stubLostReport({ status: 'found' }) });

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});

test('says that a removed report is gone', async () => {
  fakeApi.fail('get', '/lost-reports/{report_id}', 404, 'lost_report_not_found');
  await renderScreen(LostReportScreen, { params: { reportId: 'removed' } });

  expect(await screen.findByText('Report not found')).toBeOnTheScreen();
});

test('loads the report on retry after an error', async () => {
  fakeApi.fail('get', '/lost-reports/{report_id}');
  await renderScreen(LostReportScreen, { params: { reportId: 'report-1' } });
  await screen.findByText("Couldn't load the report");
  stubLostReport();

  await pressControl('Try again');

  expect(await screen.findByText('Bori is missing')).toBeOnTheScreen();
});

test('lets a reporter who has left the care team close the report', async () => {
  stubLostReport({ isAuthor: true, isCareTeam: false });
  await renderScreen(LostReportScreen, { params: { reportId: 'report-1' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Lost-dog report options' }));

  expect(await screen.findByRole('button', { name: 'Close report' })).toBeOnTheScreen();
});
