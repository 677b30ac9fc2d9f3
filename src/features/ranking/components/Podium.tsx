import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { joinMetadata } from '@/utils/joinMetadata';

import type { Board, Leader } from '../queries';

// In rank order, which is also the screen reader's. `left` puts the winner in the middle.
const STEPS = [
  { left: '33.33%', padding: 20, avatarSize: 72, background: 'deepCream', foreground: 'onCream' },
  {
    left: '-33.33%',
    padding: 12,
    avatarSize: 56,
    background: 'primaryTint',
    foreground: 'primary',
  },
  { left: 0, padding: 6, avatarSize: 56, background: 'primaryTint', foreground: 'primary' },
] as const;

export const PODIUM_SIZE = STEPS.length;

type PodiumProps = { board: Board; leaders: Leader[] };

export function Podium({ board, leaders }: PodiumProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.podium}>
      {STEPS.map(({ left, padding, avatarSize, background, foreground }, index) => {
        const leader = leaders[index];
        const name = leader ? (leader.nickname ?? t('ranking.hiddenUser')) : t('ranking.vacant');
        const points = leader && t(`ranking.boards.${board}.points`, { count: leader.points });
        return (
          <View
            key={index}
            accessible
            aria-label={joinMetadata(t('ranking.rank', { rank: index + 1 }), name, points)}
            style={[styles.column, { left }]}
          >
            {index === 0 && <Icon name="crown" size={26} color="star" />}
            {leader && <Avatar size={avatarSize} coat={index === 0 ? 'tan' : 'gray'} />}
            <Text
              variant="label"
              color={leader ? 'text' : 'textSecondary'}
              align="center"
              numberOfLines={2}
              style={styles.name}
            >
              {name}
            </Text>
            <View
              style={[
                styles.step,
                { paddingVertical: padding, backgroundColor: colors[background] },
              ]}
            >
              <Text variant="header" color={foreground}>
                {index + 1}
              </Text>
              <Text variant="caption" weight="medium" color={foreground} align="center">
                {points}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  name: { marginVertical: 6 },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
