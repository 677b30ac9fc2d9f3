import type { Schemas } from '@/services/api/client';

import { fakeApi } from './fakeApi';

export function buildInboxItem(): Schemas['InboxItem'] {
  return {
    id: 'notification-1',
    kind: 'lost_dog_alert',
    group: 'lost_dog_alerts',
    title: 'A dog is missing near you',
    body: 'Tap for the flyer.',
    path: 'lost-reports/report-1',
    isRead: false,
    isOutdated: false,
    createdAt: '2027-01-13T12:00:00+09:00',
  };
}

export function stubNotifications(items: Schemas['InboxItem'][]): void {
  fakeApi.on('get', '/notifications', { items, nextCursor: null });
}
