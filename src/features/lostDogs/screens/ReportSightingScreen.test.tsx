import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/locales/i18n';
import { fakeApi } from '@tests/fakeApi';
import { createFakeLocation, SEONGSU } from '@tests/fakeDeviceServices';
import { buildLostReport, buildSighting, stubLostReport } from '@tests/lostReports';
import { renderScreen } from '@tests/renderScreen';

import { ReportSightingScreen } from './ReportSightingScreen';

const ROUTE = '/lost-reports/{report_id}/sightings';

async function sendSighting(): Promise<void> {
  await screen.findByRole('img', { name: 'Seen at' });
  fireEvent.changeText(screen.getByLabelText('Note'), 'By the pond');
  fireEvent.press(screen.getByRole('button', { name: 'Send sighting' }));
}

test("sends the device's position with the note, and closes", async () => {
  fakeApi.on('post', ROUTE, buildSighting());
  const { isClosed } = await renderScreen(ReportSightingScreen, { params: stubLostReport() });

  await sendSighting();

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('post', ROUTE)[0]?.body).toMatchObject({
    location: SEONGSU,
    note: 'By the pond',
  });
});

test('opens the picker at the last known spot when location is denied', async () => {
  await renderScreen(ReportSightingScreen, {
    params: stubLostReport(),
    services: { location: createFakeLocation('denied') },
  });

  fireEvent.press(await screen.findByRole('button', { name: i18n.t('map.picker.choose') }));

  expect(screen.getByTestId('map').props.camera).toMatchObject(buildLostReport().lastSeen);
});

test('says that the report has ended, and keeps the note', async () => {
  fakeApi.fail('post', ROUTE, 409, 'lost_report_ended');
  await renderScreen(ReportSightingScreen, { params: stubLostReport() });

  await sendSighting();

  expect(await screen.findByText('This report has already ended')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('By the pond');
});

test('shows the outcome in place of the form once the dog is found', async () => {
  await renderScreen(ReportSightingScreen, { params: stubLostReport({ status: 'found' }) });

  expect(await screen.findByText('Bori was found')).toBeOnTheScreen();
  expect(screen.queryByText('Send sighting')).not.toBeOnTheScreen();
});
