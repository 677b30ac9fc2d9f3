import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/common';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Renders nothing once notifications are allowed. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off"
        message={t('notifications.permission.denied')}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="primary"
        icon="notifications"
        message={t('notifications.permission.undetermined')}
        action={{
          label: t('notifications.permission.allow'),
          onPress: () => void requestPermission(),
        }}
      />
    );
  }
  return null;
}
