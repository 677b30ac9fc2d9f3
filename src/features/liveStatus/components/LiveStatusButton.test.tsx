import { screen, waitFor } from '@testing-library/react-native';
import { buildDog, stubDogs } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { ACTIVITY_TOKEN, createFakeLiveStatus } from '@tests/fakeLiveStatus';
import { createFakeNotifications } from '@tests/fakeNotifications';
import { buildForecast } from '@tests/forecast';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';
import type { ReactElement } from 'react';

import { useWidgetSync } from '../hooks/useWidgetSync';
import { saveState } from '../storedState';
import { LiveStatusButton } from './LiveStatusButton';

function SyncedButton(): ReactElement {
  useWidgetSync();
  return <LiveStatusButton />;
}

async function renderButton(
  liveStatus = createFakeLiveStatus(),
  notifications = createFakeNotifications('granted'),
): Promise<ReturnType<typeof createFakeLiveStatus>> {
  stubDogs([buildDog()]);
  fakeApi.on('get', '/log', { items: [], nextCursor: null, previousEntries: [] });
  fakeApi.on('get', '/medications', { items: [], nextCursor: null });
  fakeApi.on('get', '/forecast', buildForecast());
  fakeApi.on('put', '/me/live-status', null);
  fakeApi.on('delete', '/me/live-status', null);
  await renderComponent(<SyncedButton />, { services: { liveStatus, notifications } });
  await waitFor(() =>
    expect(liveStatus.publishTimeline.mock.lastCall?.[0][0]?.live?.values.weather).toBeTruthy(),
  );
  return liveStatus;
}

test('the status is not shown until it is started', async () => {
  expect((await renderButton()).showStatus).not.toHaveBeenCalled();
});

test('starting shows the status and registers it for pushes', async () => {
  const liveStatus = await renderButton();

  await pressControl('Start live status');

  expect(await screen.findByRole('button', { name: 'Stop live status' })).toBeOnTheScreen();
  const { appearance, values } = liveStatus.showStatus.mock.lastCall![0];
  await waitFor(() =>
    expect(fakeApi.getRequests('put', '/me/live-status')[0]?.body).toMatchObject({
      shownValues: values,
      activity: liveStatus.isNotification ? null : { ...ACTIVITY_TOKEN, appearance },
    }),
  );
});

test('a status that was on is shown again at launch', async () => {
  await saveState({ isLiveStatusOn: true });

  const liveStatus = await renderButton();

  await waitFor(() => expect(liveStatus.showStatus).toHaveBeenCalled());
});

test('stopping hides the status and ends its pushes', async () => {
  await saveState({ isLiveStatusOn: true });
  const liveStatus = await renderButton();

  await pressControl('Stop live status');

  await waitFor(() => expect(fakeApi.getRequests('delete', '/me/live-status')).toHaveLength(1));
  expect(liveStatus.hideStatus).toHaveBeenCalled();
});

test('disabled Live Activities lead to Settings and leave the status off', async () => {
  const liveStatus = await renderButton({ ...createFakeLiveStatus(), isNotification: false });
  liveStatus.showStatus.mockRejectedValue(new Error('Live Activities are disabled'));

  await pressControl('Start live status');

  expect(await screen.findByText('Turn on Live Activities in Settings')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Start live status' })).toBeOnTheScreen();
});

test('denied notifications explain why the status cannot be shown', async () => {
  const liveStatus = await renderButton(
    { ...createFakeLiveStatus(), isNotification: true },
    createFakeNotifications('denied'),
  );

  await pressControl('Start live status');

  expect(await screen.findByText('Allow notifications to show the live status')).toBeOnTheScreen();
  expect(liveStatus.showStatus).not.toHaveBeenCalled();
});
