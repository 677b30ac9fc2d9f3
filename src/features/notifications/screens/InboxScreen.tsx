import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, PagedList, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { spacing } from '@/constants';
import { api, cursorPagination } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

import { InboxRow } from '../components/InboxRow';
import { NotificationPermissionBanner } from '../components/NotificationPermissionBanner';
import { usePathNavigation } from '../hooks/usePathNavigation';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPath = usePathNavigation();
  const inboxQuery = api.useInfiniteQuery(
    'get',
    '/notifications',
    {},
    { ...cursorPagination, staleTime: 0 },
  );
  // The list is not refetched, so that its new items stay marked while it is open.
  const { mutate: markRead } = api.useMutation('post', '/notifications/read', {
    onSuccess: () => invalidateRoutes('/notifications/unread-count'),
  });

  const isSeen = useIsFocused() && inboxQuery.isSuccess && inboxQuery.fetchStatus === 'idle';
  useEffect(() => {
    if (isSeen) markRead({});
  }, [isSeen, inboxQuery.dataUpdatedAt, markRead]);

  return (
    <Screen
      title={t('notifications.title')}
      headerRight={
        <IconButton
          icon="settings-outline"
          label={t('notifications.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={inboxQuery}
        itemGap={spacing.xs}
        errorTitle={t('notifications.errorTitle')}
        header={
          <View style={styles.header}>
            <NotificationPermissionBanner />
          </View>
        }
        renderItem={(item) => <InboxRow item={item} onPress={() => openPath(item.path)} />}
        emptyState={
          <StateMessage
            title={t('notifications.emptyTitle')}
            description={t('notifications.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
