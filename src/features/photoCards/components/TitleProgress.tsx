import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';

import type { PhotoCard } from '../titles';

export function TitleProgress({ card }: { card: PhotoCard }): ReactElement {
  const { t } = useTranslation();
  const { visitCount, nextTitle } = card;
  const percent = nextTitle ? (100 * visitCount) / nextTitle.requiredVisitCount : 100;
  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {nextTitle
          ? t('photoCards.remainingVisits', {
              count: nextTitle.requiredVisitCount - visitCount,
              title: t(`photoCards.titles.${nextTitle.title}`),
            })
          : t('photoCards.highestTitle')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    flex: 1,
    minWidth: 48,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
