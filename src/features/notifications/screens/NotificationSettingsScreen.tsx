import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryBoundary, Text } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { api } from '@/services/api/client';

import { HomeAreaBanner } from '../components/HomeAreaBanner';
import { NotificationGroupRow } from '../components/NotificationGroupRow';
import { NotificationPermissionBanner } from '../components/NotificationPermissionBanner';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settingsQuery = api.useQuery('get', '/me/notification-settings');
  return (
    <ScrollScreen title={t('notifications.settings.title')}>
      <NotificationPermissionBanner />
      <HomeAreaBanner />
      <QueryBoundary query={settingsQuery} errorTitle={t('notifications.settings.errorTitle')}>
        {({ items }) => (
          <>
            <View>
              {items.map((setting) => (
                <NotificationGroupRow key={setting.group} {...setting} />
              ))}
            </View>
            <Text variant="caption" color="textSecondary">
              {t('notifications.settings.footnote')}
            </Text>
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
