import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, IconDisc, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Schemas } from '@/services/api/client';
import { formatRelativeTime } from '@/utils/seoulTime';

import { groupStyles } from '../groups';

type InboxRowProps = { item: Schemas['InboxItem']; onPress: () => void };

export function InboxRow({ item, onPress }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { icon, tone } = groupStyles[item.group];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc icon={icon} tone={item.isOutdated ? 'neutral' : tone} size={44} />
      <View style={styles.texts}>
        <Text variant="button">{item.title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {item.body}
        </Text>
        <View style={styles.metadata}>
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(item.createdAt, currentTime)}
          </Text>
          {!item.isRead && <Badge label={t('notifications.unread')} tone="primary" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: 2 },
  metadata: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 24 },
});
