import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { useConfirmedDeletion } from '@/components/modal/useConfirmedDeletion';
import { colors, radii, spacing } from '@/constants';
import { ContentMenu } from '@/features/moderation/components/ContentMenu';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatDate, getSeoulDay } from '@/utils/seoulTime';

import { deleteOneLiner, type OneLiner } from '../queries';

export function OneLinerBubble({ oneLiner }: { oneLiner: OneLiner }): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const confirmDeletion = useConfirmedDeletion();
  const isPostedToday = getSeoulDay(oneLiner.createdAt) === getSeoulDay(currentTime);
  return (
    <View testID="one-liner" style={[styles.bubble, oneLiner.isAuthor && styles.own]}>
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="medium">
          {oneLiner.text}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinMetadata(
            t(oneLiner.isAuthor ? 'oneLiners.own' : 'oneLiners.anonymous'),
            isPostedToday ? t('oneLiners.today') : formatDate(oneLiner.createdAt),
          )}
        </Text>
      </View>
      <ContentMenu
        contentType="one_liner"
        content={oneLiner}
        authorActions={[
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () =>
              confirmDeletion({
                title: t('oneLiners.deleteTitle'),
                message: oneLiner.text,
                deleteItem: () => deleteOneLiner(oneLiner.id),
              }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.card,
  },
  own: { backgroundColor: colors.primaryTint },
  texts: { flex: 1 },
});
