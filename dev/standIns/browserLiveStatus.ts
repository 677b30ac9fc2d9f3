import type { LiveStatusService } from '@/services/device/liveStatus/liveStatusService';

/** A browser has no widgets. What they would draw goes to localStorage, where flows read it. */
export const browserLiveStatus: LiveStatusService = {
  isNotification: false,
  registerBackgroundTasks() {},

  async prepareImage(source) {
    const uri = (typeof source === 'object' && source.uri) || '';
    return { uri, smallUri: uri };
  },
  pruneImages() {},

  publishTimeline: async ([snapshot]) =>
    localStorage.setItem('dev.widgets', JSON.stringify(snapshot?.widgets)),
  showStatus: async (content) => localStorage.setItem('dev.liveStatus', JSON.stringify(content)),
  hideStatus: async () => localStorage.removeItem('dev.liveStatus'),
  getActivityToken: async () => null,
  subscribeToActivityToken: () => () => {},
};
