import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { colors, radii, spacing, tones } from '@/constants';

import { describeCounter, formatElapsedTime, UNKNOWN_VALUE } from '../counterText';
import { entryStyles, type CounterType } from '../entryTypes';
import type { CounterSummary } from '../logView';

type CounterCardProps = {
  type: CounterType;
  summary: CounterSummary;
  dogNames: string;
  /** Null on a past day, which has no elapsed time. */
  currentTime: Date | null;
  onPress: () => void;
};

export function CounterCard({
  type,
  summary,
  dogNames,
  currentTime,
  onPress,
}: CounterCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = entryStyles[type];
  const { background, foreground } = tones[tone];
  const typeName = t(`careLog.types.${type}`);
  return (
    <Touchable
      aria-label={t('careLog.addFor', { name: dogNames, type: typeName })}
      aria-valuetext={describeCounter(summary, currentTime)}
      onPress={() => onPress()}
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <View style={styles.iconRow}>
        <Icon name={icon} size={26} color={foreground} />
        <View style={styles.addDisc}>
          <Icon name="add" size={20} />
        </View>
      </View>
      <View style={styles.countRow}>
        <Text variant="label">{typeName}</Text>
        <Text testID={`${type}-count`} variant="display">
          {summary.count ?? UNKNOWN_VALUE}
        </Text>
      </View>
      {currentTime && (
        <Text variant="caption" color="textSecondary">
          {formatElapsedTime(summary, currentTime)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  iconRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  addDisc: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.page },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
