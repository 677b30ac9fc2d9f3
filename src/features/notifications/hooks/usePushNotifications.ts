import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { httpClient } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';

import { usePathNavigation } from './usePathNavigation';

const REGISTRATION_INTERVAL_MS = 60 * 60 * 1000;

/** A push means that something changed on the server, whichever screen is open. */
function refreshServerData(): void {
  void queryClient.invalidateQueries({ queryKey: ['get'] });
}

/** Registers this phone for pushes, and opens the screen of a tapped notification. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const openPath = usePathNavigation();

  // As a query, a failed or stale registration repeats on reconnection and on foregrounding.
  useQuery({
    queryKey: ['device', 'pushRegistration'],
    queryFn: async () => {
      const body = await notifications.getPushToken();
      await httpClient.PUT('/me/push-token', { body });
      return body;
    },
    staleTime: REGISTRATION_INTERVAL_MS,
    meta: { persistLimit: 0 },
  });

  useEffect(() => {
    void notifications.configure({
      lost_dog_alerts: t('notifications.groups.lost_dog_alerts.title'),
      lost_report_updates: t('notifications.groups.lost_report_updates.title'),
      comments: t('notifications.groups.comments.title'),
      shop: t('notifications.groups.shop.title'),
      moderation: t('notifications.groups.moderation.title'),
      reminders: t('notifications.remindersChannel'),
    });
  }, [notifications, t]);

  useEffect(() => notifications.subscribeToArrivals(refreshServerData), [notifications]);

  useEffect(
    () =>
      notifications.subscribeToTaps((path) => {
        refreshServerData();
        openPath(path);
      }),
    [notifications, openPath],
  );
}
