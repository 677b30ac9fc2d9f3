import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDog,
  buildDose,
  buildMedication,
  setSeoulTime,
  stubDogs,
  stubMedications,
} from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakeNotifications } from '@tests/fakeNotifications';
import { renderScreen } from '@tests/renderScreen';

import { MedicationDetailScreen } from './MedicationDetailScreen';
import { MedicationEditorScreen } from './MedicationEditorScreen';
import { MedicationsScreen } from './MedicationsScreen';

const params = { medicationId: 'supplement' };

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  setSeoulTime('07:00');
  stubDogs([buildDog()]);
  stubMedications([buildMedication()]);
  fakeApi.on('get', '/medications/{medication_id}/doses', {
    items: [buildDose()],
    nextCursor: null,
  });
});
afterEach(() => jest.useRealTimers());

test('the list shows the schedule and the next dose', async () => {
  await renderScreen(MedicationsScreen);

  expect(await screen.findByText('Koko · 1 tablet · Daily 08:00')).toBeOnTheScreen();
  expect(screen.getByText('Next: 08:00')).toBeOnTheScreen();
});

test('the list explains that denied notifications stop reminders', async () => {
  const services = { notifications: createFakeNotifications('denied') };
  await renderScreen(MedicationsScreen, { services });

  expect(await screen.findByText(/you won't get dose reminders/)).toBeOnTheScreen();
});

test('the editor creates a schedule for every three months', async () => {
  fakeApi.on('post', '/medications', buildMedication());
  const { isClosed } = await renderScreen(MedicationEditorScreen, { params: {} });

  fireEvent.changeText(await screen.findByLabelText('Medication name'), 'Flea tablet');
  await pressButton('Add a time');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-01-13T19:00+09:00'));
  fireEvent.press(screen.getByRole('radio', { name: 'By month' }));
  fireEvent.changeText(screen.getByLabelText('Every'), '3');
  await pressButton('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('post', '/medications')[0]?.body).toMatchObject({
    dogId: 'koko',
    times: ['19:00'],
    intervalUnit: 'month',
    intervalCount: 3,
    startDate: '2027-01-13',
  });
});

test('the editor needs a time', async () => {
  await renderScreen(MedicationEditorScreen, { params });

  await pressButton('08:00');
  await pressButton('Save');

  expect(await screen.findByText('Add at least one time')).toBeOnTheScreen();
});

test.each(['0', '1.5', '366', ''])('the editor refuses the interval "%s"', async (text) => {
  await renderScreen(MedicationEditorScreen, { params });

  fireEvent.press(await screen.findByRole('radio', { name: 'Every few days' }));
  fireEvent.changeText(screen.getByLabelText('Every'), text);
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number from 1 to 365')).toBeOnTheScreen();
});

test('the editor pauses a medication', async () => {
  fakeApi.on('put', '/medications/{medication_id}', buildMedication());
  const { isClosed } = await renderScreen(MedicationEditorScreen, { params });

  fireEvent(await screen.findByLabelText('Active'), 'valueChange', false);
  await pressButton('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  const [request] = fakeApi.getRequests('put', '/medications/{medication_id}');
  expect(request?.body).toMatchObject({ active: false, startDate: '2027-01-01' });
});

test('the detail lists who gave each dose', async () => {
  await renderScreen(MedicationDetailScreen, { params });

  expect(await screen.findByText('Given by Mina at 08:05')).toBeOnTheScreen();
});

test('the detail deletes after confirmation', async () => {
  fakeApi.on('delete', '/medications/{medication_id}', null);
  const { isClosed } = await renderScreen(MedicationDetailScreen, { params });

  await pressButton('Delete medication');
  await pressButton('Delete');

  await waitFor(() => expect(isClosed()).toBe(true));
});
