import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common';
import { colors, radii } from '@/constants';
import { api } from '@/services/api/client';

const REFRESH_INTERVAL_MS = 60_000;

export function InboxBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = api.useQuery('get', '/notifications/unread-count', undefined, {
    refetchInterval: REFRESH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  const count = data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('notifications.bellWithUnread', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && <View style={styles.unreadDot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
