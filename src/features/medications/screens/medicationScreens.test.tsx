import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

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
import { enterText, pressControl } from '@tests/userActions';

import { MedicationDetailScreen } from './MedicationDetailScreen';
import { MedicationEditorScreen } from './MedicationEditorScreen';
import { MedicationsScreen } from './MedicationsScreen';

const params = { medicationId: 'supplement' };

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

test('the list shows a dose that is overdue', async () => {
  setSeoulTime('09:00');
  await renderScreen(MedicationsScreen);

  expect(await screen.findByText('Not given, due 08:00')).toBeOnTheScreen();
});

test('a medication without an end date never reads as finished', async () => {
  stubMedications([buildMedication({ slots: [] })]);
  await renderScreen(MedicationsScreen);

  await screen.findByText('Supplement');

  expect(screen.queryByText('Course finished')).toBeNull();
});

test("a dog's list leaves out the other dogs' medications", async () => {
  stubMedications([
    buildMedication(),
    buildMedication({ id: 'drops', dogId: 'ruby', name: 'Drops' }),
  ]);
  await renderScreen(MedicationsScreen, { params: { dogId: 'ruby' } });

  await screen.findByText('Drops');

  expect(screen.queryByText('Supplement')).toBeNull();
});

test('the editor starts with the dog that it was opened for', async () => {
  stubDogs([buildDog(), buildDog({ id: 'ruby', name: 'Ruby' })]);
  await renderScreen(MedicationEditorScreen, { params: { dogId: 'ruby' } });

  expect(await screen.findByRole('radio', { name: 'Ruby' })).toBeChecked();
});

test('the list explains that denied notifications stop reminders', async () => {
  const services = { notifications: createFakeNotifications('denied') };
  await renderScreen(MedicationsScreen, { services });

  expect(await screen.findByText(/you won't get dose reminders/)).toBeOnTheScreen();
});

test('the editor creates a schedule for every three months', async () => {
  fakeApi.on('post', '/medications', buildMedication());
  const { isClosed } = await renderScreen(MedicationEditorScreen, { params: {} });

  await enterText('Medication name', 'Flea tablet');
  await pressControl('Add a time');
  await fireEventAsync(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date('2027-01-13T19:00+09:00'),
  );
  await pressControl('Every few months', 'radio');
  await enterText('Every', '3');
  await pressControl('Save');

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

  await pressControl('08:00');
  await pressControl('Save');

  expect(await screen.findByText('Add at least one time')).toBeOnTheScreen();
});

test.each(['0', '1.5', '366', ''])('the editor refuses the interval "%s"', async (text) => {
  await renderScreen(MedicationEditorScreen, { params });

  await pressControl('Every few days', 'radio');
  await enterText('Every', text);
  await pressControl('Save');

  expect(await screen.findByText('Enter a whole number from 1 to 365')).toBeOnTheScreen();
});

test('the editor pauses a medication', async () => {
  fakeApi.on('put', '/medications/{medication_id}', buildMedication());
  const { isClosed } = await renderScreen(MedicationEditorScreen, { params });

  await fireEventAsync(await screen.findByLabelText('Active'), 'valueChange', false);
  await pressControl('Save');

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

  await pressControl('Delete medication');
  await pressControl('Delete');

  await waitFor(() => expect(isClosed()).toBe(true));
});
