import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import type { ImageSource } from 'expo-image';
import { createLiveActivity, createWidget, widgetsDirectory } from 'expo-widgets';
import { AppState } from 'react-native';

import type { LiveStatusService } from '../../liveStatus/liveStatusService';
import type { WidgetName } from '../../liveStatus/snapshot';
import widgetDefinitions from '../../liveStatus/widgetDefinitions.json';
import { getApnsEnvironment } from '../apnsEnvironment';
import { renderLiveActivity } from './iosActivityLayout';
import { renderIosWidget } from './iosWidgetLayout';
import { registerRefreshTasks } from './refreshTasks';
import { saveSquareImage } from './squareImage';

const IMAGE_SIZE_PIXELS = 216;
const SMALL_IMAGE_SIZE_PIXELS = 72;

// The server addresses the activity by this name.
const activityFactory = createLiveActivity('LiveStatus', renderLiveActivity);
const widgets = widgetDefinitions.map(({ name }) => ({
  name: name as WidgetName,
  widget: createWidget(name, renderIosWidget),
}));

const tokenListeners = new Set<() => void>();
let tokenSubscription: { remove(): void } | undefined;

/** The extension can read only the app group's directory. */
async function saveSharedImage(source: ImageSource | number, sizePixels: number): Promise<string> {
  const { uri } = await saveSquareImage(source, sizePixels);
  const sharedFile = new File(widgetsDirectory, `${randomUUID()}.png`);
  await new File(uri).move(sharedFile);
  return sharedFile.uri;
}

export const iosLiveStatus: LiveStatusService = {
  isNotification: false,

  registerBackgroundTasks: ({ refresh }) => registerRefreshTasks(refresh),

  prepareImage: async (source) => ({
    uri: await saveSharedImage(source, IMAGE_SIZE_PIXELS),
    smallUri: await saveSharedImage(source, SMALL_IMAGE_SIZE_PIXELS),
  }),

  pruneImages(keptImage) {
    const keptUris = keptImage ? [keptImage.uri, keptImage.smallUri] : [];
    for (const file of new Directory(widgetsDirectory).list()) {
      if (!keptUris.some((uri) => uri.endsWith(file.name))) file.delete();
    }
  },

  async publishTimeline(snapshots) {
    for (const { name, widget } of widgets) {
      widget.updateTimeline(
        snapshots.map((snapshot) => ({ date: snapshot.time, props: snapshot.widgets[name] })),
      );
    }
  },

  async showStatus({ appearance, values, url, staleTime }) {
    let [activity] = activityFactory.getInstances();
    if (activity) {
      await activity.update({ appearance, values }, staleTime);
    } else if (AppState.currentState !== 'background') {
      // iOS ends an activity after 8 hours, and lets only a foreground app start another.
      activity = activityFactory.start({ appearance, values }, url, staleTime);
    }
    tokenSubscription?.remove();
    tokenSubscription = activity?.addPushTokenListener(() =>
      tokenListeners.forEach((listener) => listener()),
    );
  },

  async hideStatus() {
    await Promise.all(activityFactory.getInstances().map((activity) => activity.end('immediate')));
  },

  async getActivityToken() {
    const token = await activityFactory.getInstances()[0]?.getPushToken();
    return token ? { token, environment: await getApnsEnvironment() } : null;
  },

  subscribeToActivityToken(listener) {
    tokenListeners.add(listener);
    return () => tokenListeners.delete(listener);
  },
};
