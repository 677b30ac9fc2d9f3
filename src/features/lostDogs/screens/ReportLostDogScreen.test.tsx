import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { installBackButton } from '@tests/androidBack';
import { buildDog, stubDogs } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakeLocation, SEONGSU } from '@tests/fakeDeviceServices';
import { createFakeNotifications } from '@tests/fakeNotifications';
import { buildLostReport, stubOpenReports } from '@tests/lostReports';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { ReportLostDogScreen } from './ReportLostDogScreen';

const HOME_AREA = { lat: 37.5, lon: 127 };

beforeEach(() => {
  stubDogs([buildDog(), buildDog({ id: 'bori', name: 'Bori' })]);
  fakeApi.on('post', '/lost-reports', buildLostReport());
});

async function openPreview(): Promise<void> {
  await screen.findByRole('img', { name: 'Last known spot' });
  fireEvent.changeText(screen.getByLabelText('Contact'), '010-0000-1234');
  fireEvent.press(screen.getByRole('button', { name: 'Preview' }));
  await screen.findByText('This will be public');
}

async function submitReport(): Promise<void> {
  await openPreview();
  fireEvent.press(screen.getByRole('button', { name: 'Alert neighbours' }));
}

async function getSentBodies(requestCount = 1): Promise<object[]> {
  await waitFor(() =>
    expect(fakeApi.getRequests('post', '/lost-reports')).toHaveLength(requestCount),
  );
  return fakeApi.getRequests('post', '/lost-reports').map(({ body }) => body);
}

test('needs only a contact, and opens the new report', async () => {
  const { navigate } = await renderScreen(ReportLostDogScreen, { params: { dogId: 'bori' } });

  await submitReport();

  expect(await getSentBodies()).toMatchObject([
    { dogId: 'bori', lastSeen: SEONGSU, contact: '010-0000-1234' },
  ]);
  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('LostReport', { reportId: 'report-1' }),
  );
});

test('publishes nothing before the preview is confirmed', async () => {
  await renderScreen(ReportLostDogScreen);

  await openPreview();

  expect(screen.getByText('Koko is missing')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/lost-reports')).toEqual([]);
});

test('closes the keyboard for the preview', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await renderScreen(ReportLostDogScreen);

  await openPreview();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("Android's back button closes the preview and keeps the form", async () => {
  const pressBack = installBackButton();
  await renderScreen(ReportLostDogScreen);
  await openPreview();

  pressBack();

  expect(screen.queryByText('This will be public')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Contact')).toHaveDisplayValue('010-0000-1234');
});

test('starts from the home area when location is denied', async () => {
  await renderScreen(ReportLostDogScreen, {
    profile: { homeArea: HOME_AREA },
    services: { location: createFakeLocation('denied') },
  });

  await submitReport();

  expect(await getSentBodies()).toMatchObject([{ lastSeen: HOME_AREA }]);
});

test('asks for the spot when nothing can prefill it', async () => {
  await renderScreen(ReportLostDogScreen, { services: { location: createFakeLocation('denied') } });

  fireEvent.press(await screen.findByRole('button', { name: 'Preview' }));

  expect(await screen.findAllByText('Choose the spot on the map')).not.toHaveLength(0);
});

test('asks for notification permission after the report is filed', async () => {
  const notifications = createFakeNotifications('undetermined');
  await renderScreen(ReportLostDogScreen, { services: { notifications } });

  await submitReport();

  await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalled());
});

test('refuses a future time before the preview', async () => {
  await renderScreen(ReportLostDogScreen);
  await enterText('Contact', '010-0000-1234');
  await pressControl(/^Time/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(Date.now() + 3_600_000));

  await pressControl('Preview');

  expect(await screen.findByText('Choose a time that has already passed')).toBeOnTheScreen();
  expect(screen.queryByText('This will be public')).not.toBeOnTheScreen();
});

test('keeps the prefilled spot when the user moves on', async () => {
  const location = createFakeLocation();
  await renderScreen(ReportLostDogScreen, { services: { location } });
  await screen.findByRole('img', { name: 'Last known spot' });
  jest.mocked(location.getCurrentCoordinate).mockResolvedValue(HOME_AREA);
  await act(async () => focusManager.onFocus());

  await submitReport();

  expect(await getSentBodies()).toMatchObject([{ lastSeen: SEONGSU }]);
});

test('keeps what was typed when offline', async () => {
  await renderScreen(ReportLostDogScreen);
  await openPreview();
  act(() => onlineManager.setOnline(false));

  fireEvent.press(screen.getByRole('button', { name: 'Alert neighbours' }));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Contact')).toHaveDisplayValue('010-0000-1234');
});

test('retries with the same id, so that a lost response files no second report', async () => {
  fakeApi.disconnect('post', '/lost-reports');
  await renderScreen(ReportLostDogScreen);
  await submitReport();
  await screen.findByText("Couldn't reach the server. Please try again.");

  await submitReport();

  const [firstBody, secondBody] = await getSentBodies(2);
  expect(secondBody).toEqual(firstBody);
});

test('asks before discarding a typed report', async () => {
  const { isClosed } = await renderScreen(ReportLostDogScreen);
  fireEvent.changeText(await screen.findByLabelText('Contact'), '010');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});

test('leaves an untouched form without a question', async () => {
  const { isClosed } = await renderScreen(ReportLostDogScreen);
  await screen.findByRole('img', { name: 'Last known spot' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await waitFor(() => expect(isClosed()).toBe(true));
});

test("leads to the dog's open report instead of the form", async () => {
  stubOpenReports([buildLostReport()]);
  const { navigate } = await renderScreen(ReportLostDogScreen, { params: { dogId: 'bori' } });

  fireEvent.press(await screen.findByRole('button', { name: 'View the open report' }));

  expect(navigate).toHaveBeenCalledWith('LostReport', { reportId: 'report-1' });
});

test('offers to add a dog when there is none', async () => {
  stubDogs([]);
  const { navigate } = await renderScreen(ReportLostDogScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Add a dog' }));

  expect(navigate).toHaveBeenCalledWith('DogEditor', {});
});
