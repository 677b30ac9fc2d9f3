import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/common';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

type NotificationPermissionBannerProps = {
  /** What the user would miss. */
  topic?: 'alerts' | 'sightings';
};

/** Renders nothing once notifications are allowed. */
export function NotificationPermissionBanner({
  topic = 'alerts',
}: NotificationPermissionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off"
        message={t(`notifications.permission.${topic}.denied`)}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="primary"
        icon="notifications"
        message={t(`notifications.permission.${topic}.undetermined`)}
        action={{
          label: t('notifications.permission.allow'),
          onPress: () => void requestPermission(),
        }}
      />
    );
  }
  return null;
}
