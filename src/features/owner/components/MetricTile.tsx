import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { colors, radii, spacing } from '@/constants';

type MetricTileProps = {
  label: string;
  total: number;
  previousTotal: number;
  isSelected: boolean;
  onPress: () => void;
};

const TREND_STYLES = {
  up: { icon: 'caret-up', color: 'success' },
  down: { icon: 'caret-down', color: 'danger' },
  same: { icon: 'remove', color: 'textSecondary' },
} as const;

function getTrend(difference: number): keyof typeof TREND_STYLES {
  if (difference === 0) return 'same';
  return difference > 0 ? 'up' : 'down';
}

/** A week's total with its change from the week before. It selects the chart's metric. */
export function MetricTile({
  label,
  total,
  previousTotal,
  isSelected,
  onPress,
}: MetricTileProps): ReactElement {
  const { t } = useTranslation();
  const trend = getTrend(total - previousTotal);
  const { icon, color } = TREND_STYLES[trend];
  const change = Math.abs(total - previousTotal).toLocaleString();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label} ${total}, ${t(`owner.report.trends.${trend}`, { change })}`}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text
        variant="label"
        color={isSelected ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
      <Text variant="header" numberOfLines={1} adjustsFontSizeToFit>
        {total.toLocaleString()}
      </Text>
      <View style={styles.change}>
        <Icon name={icon} size={12} color={color} />
        {trend !== 'same' && (
          <Text variant="caption" weight="bold" color={color}>
            {change}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.page,
    borderRadius: radii.button,
    backgroundColor: colors.page,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  change: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 18 },
});
