import { Platform } from 'react-native';

import type { LiveStatusService } from '@/services/device/liveStatus/liveStatusService';

export const ACTIVITY_TOKEN = { token: 'activity-token', environment: 'sandbox' } as const;

/** Behaves as the service of the preset's platform does. */
export function createFakeLiveStatus(): jest.Mocked<LiveStatusService> {
  const isNotification = Platform.OS === 'android';
  const service: LiveStatusService = {
    isNotification,
    registerBackgroundTasks: jest.fn(),
    prepareImage: jest.fn(async (source) => {
      const uri = (typeof source === 'object' && source.uri) || 'mascot';
      return { uri, smallUri: uri };
    }),
    pruneImages: jest.fn(),
    publishTimeline: jest.fn(async () => {}),
    showStatus: jest.fn(async () => {}),
    hideStatus: jest.fn(async () => {}),
    getActivityToken: jest.fn(async () => (isNotification ? null : ACTIVITY_TOKEN)),
    subscribeToActivityToken: jest.fn(() => () => {}),
  };
  return jest.mocked(service);
}
