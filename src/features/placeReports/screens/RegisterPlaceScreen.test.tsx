import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { weekdays } from '@/features/places/hoursFormat';
import type { Schemas } from '@/services/api/client';
import { parseSeoulDay } from '@/utils/seoulTime';
import { installBackButton } from '@tests/androidBack';
import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { SEONGSU } from '@tests/fakeDeviceServices';
import { buildPlaceDetail, buildPlaceSummary } from '@tests/places';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { RegisterPlaceScreen } from './RegisterPlaceScreen';

const region = { address: '서울특별시 성동구 성수동2가' } as Schemas['RegionResponse'];

function renderForm(name = 'Maru'): ReturnType<typeof renderScreen> {
  return renderScreen(RegisterPlaceScreen, { params: { ...SEONGSU, name } });
}

async function submitForm(): Promise<Schemas['PlaceRegistration'] | undefined> {
  await pressControl('Save');
  await waitFor(() => expect(fakeApi.getRequests('post', '/places')).not.toHaveLength(0));
  return fakeApi.getRequests('post', '/places').at(-1)?.body;
}

async function pickTime(label: string, time: string): Promise<void> {
  await pressControl(label);
  const picker = screen.getByTestId('date-time-picker');
  await act(async () => void fireEvent(picker, 'confirm', parseSeoulDay('2020-01-01', time)));
}

beforeEach(() => {
  fakeApi.on('get', '/regions/reverse', region);
  fakeApi.on('post', '/places', buildPlaceDetail({ id: 'new-place' }));
});

test('a name is enough, and everything else is unknown or prefilled', async () => {
  await renderForm();
  await screen.findByDisplayValue(region.address);

  expect(await submitForm()).toMatchObject({
    ...SEONGSU,
    name: 'Maru',
    category: 'cafe',
    address: region.address,
    parking: 'unknown',
    hours: null,
  });
});

test('opens the new place', async () => {
  const { navigate } = await renderForm();

  await submitForm();

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('PlaceDetail', { placeId: 'new-place' }),
  );
});

test('requires a name', async () => {
  await renderForm('');

  await pressControl('Save');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test('never rewrites the name while it is composed', async () => {
  await renderForm('마루 카페');

  for (const text of ['마루 ㅇ카페', '마루 예ㅃ카페', '마루 예쁜카페', '마루 예쁜 카페']) {
    await enterText('Name', text);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(text);
  }
});

test('a late region does not replace a typed address', async () => {
  let sendRegion = (): void => {};
  const response = new Promise<typeof region>((resolve) => (sendRegion = () => resolve(region)));
  fakeApi.on('get', '/regions/reverse', () => response);
  await renderForm();

  await enterText('Address', '연무장길 00');
  await act(async () => sendRegion());

  expect((await submitForm())?.address).toBe('연무장길 00');
});

test('two taps enter the same hours with a break for every day', async () => {
  await renderForm();

  await pressControl('Add hours');
  await pressControl('Break', 'checkbox');

  const dayHours = { open: '11:00', close: '21:00', breakStart: '15:00', breakEnd: '17:00' };
  expect((await submitForm())?.hours).toEqual(
    Object.fromEntries(weekdays.map((day) => [day, dayHours])),
  );
});

test('a deselected weekday is a day off', async () => {
  await renderForm();

  await pressControl('Add hours');
  await pressControl('Mon', 'checkbox');

  expect((await submitForm())?.hours).not.toHaveProperty('mon');
});

test('closing at midnight is sent as 24:00', async () => {
  await renderForm();
  await pressControl('Add hours');

  await pickTime('Closes', '00:00');

  expect((await submitForm())?.hours?.mon?.close).toBe('24:00');
});

test('refuses a break outside the hours', async () => {
  await renderForm();
  await pressControl('Add hours');
  await pressControl('Break', 'checkbox');
  await pickTime('Closes', '14:00');

  await pressControl('Save');

  expect(screen.getByText(/The break must fall within the hours/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/places')).toHaveLength(0);
});

test('sends the 2nd and 4th Monday as closures', async () => {
  await renderForm();
  await pressControl('Add hours');
  await pressControl('Regular closures');

  await pressControl('2nd', 'checkbox');
  await pressControl('4th', 'checkbox');
  await pressControl('Done');

  expect((await submitForm())?.closureRules).toEqual(
    [2, 4].map((week) => ({ kind: 'monthly', weekday: 'mon', week })),
  );
});

test('sends the admission policy', async () => {
  await renderForm();

  fireEvent.press(within(screen.getByLabelText('Indoor')).getByRole('radio', { name: 'No' }));
  await enterText('Weight limit', '7.5kg');
  await pressControl('Under', 'radio');

  expect((await submitForm())?.admissionPolicy).toEqual({
    indoor: false,
    weightLimit: { kg: 7.5, isInclusive: false },
  });
});

test('warns of a similar place and still registers', async () => {
  fakeApi.on('get', '/similar-places', { items: [buildPlaceSummary({ name: 'Maru Café' })] });
  await renderForm();

  expect(await screen.findByText('A place with a similar name is nearby')).toBeOnTheScreen();
  expect((await submitForm())?.name).toBe('Maru');
});

test('says at once that the point is outside Korea', async () => {
  fakeApi.fail('get', '/regions/reverse', 404, 'outside_korea');
  await renderForm();

  expect(await screen.findByText('Only locations in Korea are supported')).toBeOnTheScreen();
});

test("shows the server's error on its field", async () => {
  fakeApi.on('post', '/places', () => createValidationResponse('phone', 'invalid_phone'));
  await renderForm();

  await submitForm();

  expect(await screen.findByText('Enter a phone number of 7 to 15 digits')).toBeOnTheScreen();
});

test('reports an error that may be out of view above the button', async () => {
  await renderForm();
  await enterText('Weight limit', 'heavy');

  await pressControl('Save');

  expect(await screen.findByText('Check what you entered')).toBeOnTheScreen();
});

test('keeps the input when offline', async () => {
  await renderForm('');
  await enterText('Name', '꼬리 카페');
  act(() => onlineManager.setOnline(false));

  await pressControl('Save');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('꼬리 카페');
});

test("Android's back button leaves a form that is only prefilled", async () => {
  const pressBack = installBackButton();
  const { isClosed } = await renderForm();
  await screen.findByDisplayValue(region.address);

  pressBack();

  expect(isClosed()).toBe(true);
});

test("Android's back button asks before discarding typed text", async () => {
  const pressBack = installBackButton();
  const { isClosed } = await renderForm();
  await enterText('Name', '꼬리 카페');

  pressBack();

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});
