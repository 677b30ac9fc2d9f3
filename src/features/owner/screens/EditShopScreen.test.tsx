import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PlaceDetail } from '@/features/places/types';
import type { Schemas } from '@/services/api/client';
import { servePlace } from '@tests/contributions';
import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { EditShopScreen } from './EditShopScreen';

const NO_DOGS_POLICY = { allowsSmall: false, allowsMedium: false, allowsLarge: false };

async function renderEditor(place: Partial<PlaceDetail> = {}): ReturnType<typeof renderScreen> {
  fakeApi.on('put', '/shops/{place_id}', servePlace(place));
  const result = await renderScreen(EditShopScreen, { params: { placeId: 'place-1' } });
  await screen.findByDisplayValue('Maru');
  return result;
}

async function setRefusal(refusesDogs: boolean): Promise<void> {
  const toggle = screen.getByRole('switch', { name: 'We no longer admit dogs' });
  await act(async () => void fireEvent(toggle, 'valueChange', refusesDogs));
}

async function saveForm(): Promise<Schemas['ShopUpdate'] | undefined> {
  await pressControl('Save');
  await waitFor(() => expect(fakeApi.getRequests('put', '/shops/{place_id}')).toHaveLength(1));
  return fakeApi.getRequests('put', '/shops/{place_id}')[0]?.body;
}

test('saves a changed field together with the unchanged ones', async () => {
  const hours = { mon: { open: '10:00', close: '20:00' } };
  await renderEditor({ hours, parking: 'paid', photoUrls: ['/media/a.jpg'] });

  await enterText('Phone', '02-000-1111');

  expect(await saveForm()).toMatchObject({
    phone: '02-000-1111',
    hours,
    parking: 'paid',
    photoUrls: ['/media/a.jpg'],
    admitsDogs: true,
  });
});

test('one switch stops admitting dogs', async () => {
  await renderEditor();

  await setRefusal(true);

  expect(await saveForm()).toMatchObject({ admitsDogs: false });
});

test('the switch does not hide an invalid weight limit that blocks saving', async () => {
  await renderEditor();
  await enterText('Weight limit', '999');
  await setRefusal(true);

  await pressControl('Save');

  expect(await screen.findByDisplayValue('999')).toBeOnTheScreen();
});

test('admitting dogs again drops the refusals', async () => {
  await renderEditor({ admissionPolicy: NO_DOGS_POLICY });

  await setRefusal(false);

  const body = await saveForm();
  expect([body?.admitsDogs, body?.admissionPolicy]).toEqual([true, { weightLimit: null }]);
});

test('a refused save keeps the form and what was typed', async () => {
  const { isClosed } = await renderEditor();
  fakeApi.on('put', '/shops/{place_id}', () => createValidationResponse('phone', 'invalid_phone'));
  await enterText('Phone', '12');

  await saveForm();

  expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});

test('going back with an edit asks first', async () => {
  const { goBack, isClosed } = await renderEditor();
  await enterText('Phone', '02-000-1111');

  await act(async () => goBack());

  expect(isClosed()).toBe(false);
});
