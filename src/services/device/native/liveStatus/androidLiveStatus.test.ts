import { buildStatusData, createTime } from '@tests/statusData';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { buildSnapshot } from '@/features/liveStatus/snapshot';

import widgetDefinitions from '../../liveStatus/widgetDefinitions.json';
import { androidLiveStatus } from './androidLiveStatus';

jest.mock('./squareImage', () => ({ saveSquareImage: async () => ({ base64: 'AAAA' }) }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: {},
}));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low' },
  AndroidNotificationVisibility: {},
  BackgroundNotificationTaskResult: {},
  dismissNotificationAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const snapshot = buildSnapshot(buildStatusData(), createTime('12:08'));
const tasks = { redraw: jest.fn(), refresh: jest.fn() };

beforeEach(() => jest.clearAllMocks());

test('every configured widget is updated', async () => {
  await androidLiveStatus.publishTimeline([snapshot]);

  expect(jest.mocked(requestWidgetUpdate).mock.calls.map(([call]) => call.widgetName)).toEqual(
    widgetDefinitions.map(({ name }) => name),
  );
});

test('the status is an ongoing notification with the counts and the weather', async () => {
  await androidLiveStatus.showStatus(snapshot.live!);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'live-status',
    content: expect.objectContaining({
      title: "Koko's day",
      body: 'Poop 0 · Pee 2 · Meal 1 · Clear 19° · observed 12:00',
      sticky: true,
      autoDismiss: false,
    }),
    trigger: { channelId: 'live_status' },
  });
});

test("the status's channel is silent", async () => {
  await androidLiveStatus.showStatus(snapshot.live!);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'live_status',
    expect.objectContaining({ importance: 'low' }),
  );
});

test('hiding dismisses the notification', async () => {
  await androidLiveStatus.hideStatus();

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('live-status');
});

test('an image is a data URI', async () => {
  expect((await androidLiveStatus.prepareImage(1)).uri).toBe('data:image/png;base64,AAAA');
});

test.each([
  ['WIDGET_ADDED', 1, 1],
  ['WIDGET_UPDATE', 1, 1],
  ['WIDGET_RESIZED', 1, 0],
  ['WIDGET_DELETED', 0, 0],
])('%s redraws %d times and fetches %d times', async (widgetAction, redrawCount, refreshCount) => {
  androidLiveStatus.registerBackgroundTasks(tasks);

  await jest.mocked(registerWidgetTaskHandler).mock.calls[0]![0]({ widgetAction } as never);

  expect(tasks.redraw).toHaveBeenCalledTimes(redrawCount);
  expect(tasks.refresh).toHaveBeenCalledTimes(refreshCount);
});

test.each([
  ['periodic', BackgroundTask.registerTaskAsync],
  ['silent push', Notifications.registerTaskAsync],
])('the %s task refreshes', async (_, registerTask) => {
  androidLiveStatus.registerBackgroundTasks(tasks);
  const taskName = jest.mocked(registerTask).mock.calls[0]![0];
  const executors = new Map(jest.mocked(TaskManager.defineTask).mock.calls);

  await executors.get(taskName)!({} as never);

  expect(tasks.refresh).toHaveBeenCalledTimes(1);
});
