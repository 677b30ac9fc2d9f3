import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '@tests/fakeApi';
import { buildLostReport, stubLostReport } from '@tests/lostReports';
import { renderScreen } from '@tests/renderScreen';

import { EditLostReportScreen } from './EditLostReportScreen';

const ROUTE = '/lost-reports/{report_id}/texts';

async function saveContact(contact: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Contact'), contact);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('saves the corrected contact with the other texts, and closes', async () => {
  fakeApi.on('put', ROUTE, ({ body }) => buildLostReport(body));
  const { isClosed } = await renderScreen(EditLostReportScreen, { params: stubLostReport() });

  await saveContact('02-000-1234');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('put', ROUTE)[0]?.body).toEqual({
    contact: '02-000-1234',
    landmark: 'Gate 3',
    description: 'Blue collar',
  });
});

test('requires a contact', async () => {
  await renderScreen(EditLostReportScreen, { params: stubLostReport() });

  await saveContact(' ');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});
