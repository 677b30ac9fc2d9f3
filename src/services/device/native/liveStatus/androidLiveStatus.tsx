import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { LiveStatusService } from '../../liveStatus/liveStatusService';
import { AndroidWidget } from './AndroidWidget';
import { registerRefreshTasks } from './refreshTasks';
import { saveSquareImage } from './squareImage';

const IMAGE_SIZE_PIXELS = 96;
const NOTIFICATION_ID = 'live-status';
const CHANNEL_ID = 'live_status';

export const androidLiveStatus: LiveStatusService = {
  isNotification: true,

  registerBackgroundTasks({ redraw, refresh }) {
    registerRefreshTasks(refresh);
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction === 'WIDGET_DELETED' || widgetAction === 'WIDGET_CLICK') return;
      // Stored data comes first, since a slow network could outlast the task's 30 seconds.
      await redraw();
      if (widgetAction !== 'WIDGET_RESIZED') await refresh();
    });
  },

  async prepareImage(source) {
    const image = await saveSquareImage(source, IMAGE_SIZE_PIXELS);
    new File(image.uri).delete();
    const uri = `data:image/png;base64,${image.base64}`;
    return { uri, smallUri: uri };
  },

  // A data URI leaves no file behind.
  pruneImages() {},

  // Android has no timeline: its periodic task draws again.
  async publishTimeline([snapshot]) {
    await Promise.all(
      Object.entries(snapshot?.widgets ?? {}).map(([widgetName, content]) =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: () => <AndroidWidget content={content} />,
        }),
      ),
    );
  },

  async showStatus({ appearance, text, channelName }) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.LOW,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      showBadge: false,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: {
        title: appearance.title,
        body: text,
        data: { path: 'log', isSilent: true },
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  hideStatus: () => Notifications.dismissNotificationAsync(NOTIFICATION_ID),
  getActivityToken: async () => null,
  subscribeToActivityToken: () => () => {},
};
