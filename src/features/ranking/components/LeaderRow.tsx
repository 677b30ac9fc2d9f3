import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { joinMetadata } from '@/utils/joinMetadata';

import type { Board, Leader } from '../queries';

type LeaderRowProps = { board: Board; leader: Leader; isOwn: boolean };

export function LeaderRow({ board, leader, isOwn }: LeaderRowProps): ReactElement {
  const { t } = useTranslation();
  const nickname = leader.nickname ?? t('ranking.hiddenUser');
  const name = isOwn ? t('ranking.ownName', { nickname }) : nickname;
  const points = t(`ranking.boards.${board}.points`, { count: leader.points });
  const detailColor = isOwn ? 'primary' : 'textSecondary';
  return (
    <View
      accessible
      aria-label={joinMetadata(t('ranking.rank', { rank: leader.rank }), name, points)}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <Text variant="button" color={detailColor} align="center" style={styles.rank}>
        {leader.rank.toLocaleString('en-US')}
      </Text>
      <Avatar size={36} coat={isOwn || leader.rank % 2 === 0 ? 'tan' : 'gray'} />
      <View style={styles.texts}>
        <Text variant="button" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="label" color={detailColor}>
          {points}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.button,
  },
  ownRow: { backgroundColor: colors.primaryTint },
  rank: { minWidth: 28 },
  // The points move under a name that leaves no room for them.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
