import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PlaceDetail } from '@/features/places/types';
import { servePlace } from '@tests/contributions';
import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import type { Proposal, ReportedField } from '../proposals';
import { ErrorReportScreen } from './ErrorReportScreen';

async function renderReport(field: ReportedField, place: Partial<PlaceDetail> = {}): Promise<void> {
  await renderScreen(ErrorReportScreen, { params: { placeId: servePlace(place).id, field } });
}

async function sendReport(): Promise<Proposal | undefined> {
  fakeApi.on('post', '/error-reports', () => Response.json({}, { status: 201 }));
  await pressControl('Send report');
  await waitFor(() => expect(fakeApi.getRequests('post', '/error-reports')).toHaveLength(1));
  return fakeApi.getRequests('post', '/error-reports')[0]?.body.proposal;
}

test('cannot send an unchanged value', async () => {
  await renderReport('name');

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('proposes only the reported field', async () => {
  await renderReport('name');

  await enterText('Name', 'Maru Roasters');

  expect(await sendReport()).toEqual({ field: 'name', name: 'Maru Roasters' });
});

test('shows the error of an invalid value', async () => {
  await renderReport('name');
  await enterText('Name', ' ');

  await pressControl('Send report');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test("the server's error stays on its field until the value changes", async () => {
  const issue = { type: 'invalid_phone', loc: ['body', 'proposal', 'phone', 'phone'] };
  fakeApi.on('post', '/error-reports', () => Response.json({ detail: [issue] }, { status: 422 }));
  await renderReport('phone');
  await enterText('Phone', '12');
  await pressControl('Send report');
  await screen.findByText(/7 to 15 digits/);

  await enterText('Phone', '02-123-4567');

  expect(screen.queryByText(/7 to 15 digits/)).toBeNull();
});

test.each(['closed', 'no_dogs'] as const)('a %s report needs no value', async (field) => {
  await renderReport(field);

  expect(await sendReport()).toEqual({ field });
});

test('a long imported value in another field does not block the report', async () => {
  await renderReport('parking', { name: '가'.repeat(80) });

  await pressControl('Paid parking', 'radio');

  expect(await sendReport()).toEqual({ field: 'parking', parking: 'paid' });
});

test('proposes a new pin', async () => {
  await renderReport('location');
  await pressControl('Change location');

  const camera = { lat: 37.55, lon: 127.05, zoom: 16 };
  await act(
    async () => void fireEvent(screen.getAllByTestId('map').at(-1)!, 'cameraChange', camera),
  );
  await pressControl('Use this location');

  expect(await sendReport()).toEqual({ field: 'location', lat: 37.55, lon: 127.05 });
});
