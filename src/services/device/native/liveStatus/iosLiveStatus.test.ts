import { buildStatusData, createTime } from '@tests/statusData';
import { createLiveActivity, createWidget } from 'expo-widgets';
import { AppState } from 'react-native';

import { buildSnapshot, buildTimeline } from '@/features/liveStatus/snapshot';

import { iosLiveStatus } from './iosLiveStatus';

const mockSharedFiles = ['old.png', 'kept.png'].map((name) => ({ name, delete: jest.fn() }));

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('./refreshTasks', () => ({}));
jest.mock('./squareImage', () => ({ saveSquareImage: async () => ({ uri: 'file:///cache.png' }) }));
jest.mock('../apnsEnvironment', () => ({ getApnsEnvironment: async () => 'sandbox' }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ list: () => mockSharedFiles })),
  File: jest.fn((...parts) => ({ uri: parts.join('/'), move: jest.fn() })),
}));
jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group',
  createWidget: jest.fn((name) => ({ name, updateTimeline: jest.fn() })),
  createLiveActivity: jest.fn(() => ({ start: jest.fn(), getInstances: jest.fn() })),
}));

const factory = jest.mocked(createLiveActivity).mock.results[0]!.value;
const widgets = jest.mocked(createWidget).mock.results.map(({ value }) => value);
const TIME = createTime('12:08');
const content = buildSnapshot(buildStatusData(), TIME).live!;
const props = { appearance: content.appearance, values: content.values };
const activity = {
  update: jest.fn(),
  end: jest.fn(),
  getPushToken: async () => 'abc',
  addPushTokenListener: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  factory.getInstances.mockReturnValue([activity]);
  factory.start.mockReturnValue(activity);
});

test('each of the four widgets gets its own timeline', async () => {
  const timeline = buildTimeline(buildStatusData(), TIME);

  await iosLiveStatus.publishTimeline(timeline);

  const firstEntries = widgets.map((widget) => widget.updateTimeline.mock.calls[0][0][0]);
  expect(firstEntries).toEqual(
    Object.values(timeline[0]!.widgets).map((widget) => ({ date: TIME, props: widget })),
  );
});

test('a running activity is updated', async () => {
  await iosLiveStatus.showStatus(content);

  expect(activity.update).toHaveBeenCalledWith(props, createTime('00:00', 1));
  expect(factory.start).not.toHaveBeenCalled();
});

test('an activity that the system ended is started again', async () => {
  factory.getInstances.mockReturnValue([]);

  await iosLiveStatus.showStatus(content);

  expect(factory.start).toHaveBeenCalledWith(props, 'sallang://log', createTime('00:00', 1));
});

test('no activity is started from the background', async () => {
  factory.getInstances.mockReturnValue([]);
  AppState.currentState = 'background';

  await iosLiveStatus.showStatus(content);

  expect(factory.start).not.toHaveBeenCalled();
});

test('hiding ends the activity at once', async () => {
  await iosLiveStatus.hideStatus();

  expect(activity.end).toHaveBeenCalledWith('immediate');
});

test('the token has its APNs environment', async () => {
  expect(await iosLiveStatus.getActivityToken()).toEqual({ token: 'abc', environment: 'sandbox' });
});

test('a new token is reported', async () => {
  const listener = jest.fn();
  iosLiveStatus.subscribeToActivityToken(listener);
  await iosLiveStatus.showStatus(content);

  activity.addPushTokenListener.mock.calls[0][0]({ pushToken: 'new' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test("images are saved in the app group's directory", async () => {
  expect((await iosLiveStatus.prepareImage(1)).smallUri).toMatch(/^file:\/\/\/group\/.+\.png$/);
});

test('pruning deletes only the images that are not in use', () => {
  iosLiveStatus.pruneImages({ uri: 'file:///group/kept.png', smallUri: 'file:///group/small.png' });

  expect(mockSharedFiles.map((file) => file.delete.mock.calls.length)).toEqual([1, 0]);
});
