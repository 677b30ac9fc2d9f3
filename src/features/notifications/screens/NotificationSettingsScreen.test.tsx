import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeApi } from '@tests/fakeApi';
import { createFakeNotifications } from '@tests/fakeNotifications';
import { renderScreen } from '@tests/renderScreen';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const DENIAL_MESSAGE = "Notifications are off, so you'll miss lost-dog alerts.";

function stubComments(isEnabled: boolean): void {
  fakeApi.on('get', '/me/notification-settings', {
    items: [{ group: 'comments', isEnabled }],
    nextCursor: null,
  });
}

beforeEach(() => stubComments(true));

test('turns a group off', async () => {
  fakeApi.on('put', '/me/notification-settings/{group}', ({ body }) => {
    stubComments(body.isEnabled);
    return null;
  });
  await renderScreen(NotificationSettingsScreen);

  fireEvent(await screen.findByLabelText('Comments'), 'valueChange', false);

  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/me/notification-settings')).toHaveLength(2),
  );
  expect(screen.getByLabelText('Comments')).not.toBeChecked();
});

test('restores the switch when saving fails', async () => {
  fakeApi.fail('put', '/me/notification-settings/{group}');
  await renderScreen(NotificationSettingsScreen);

  fireEvent(await screen.findByLabelText('Comments'), 'valueChange', false);

  await screen.findByText('Something went wrong. Please try again.');
  await waitFor(() => expect(screen.getByLabelText('Comments')).toBeChecked());
});

test('asks for permission only when the user chooses to', async () => {
  const notifications = createFakeNotifications('undetermined');
  await renderScreen(NotificationSettingsScreen, { services: { notifications } });
  const button = await screen.findByRole('button', { name: 'Turn on' });
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  fireEvent.press(button);

  await waitFor(() => expect(screen.queryByText('Turn on')).not.toBeOnTheScreen());
});

test('explains a denial and opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen(NotificationSettingsScreen, {
    services: { notifications: createFakeNotifications('denied') },
  });
  await screen.findByText(DENIAL_MESSAGE);

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalled();
});

test('drops the denial banner on return from the system settings', async () => {
  const notifications = createFakeNotifications('denied');
  await renderScreen(NotificationSettingsScreen, { services: { notifications } });
  await screen.findByText(DENIAL_MESSAGE);
  notifications.getPermission.mockResolvedValue('granted');

  act(() => focusManager.onFocus());

  await waitFor(() => expect(screen.queryByText(DENIAL_MESSAGE)).not.toBeOnTheScreen());
});

test('asks for a missing neighbourhood', async () => {
  const { navigate } = await renderScreen(NotificationSettingsScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Set it now' }));

  expect(navigate).toHaveBeenCalledWith('HomeArea', undefined);
});
