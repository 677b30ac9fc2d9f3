import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/common';
import { colors, radii, spacing, type ColorName } from '@/constants';

import type { WalkAdvice } from '../forecast';
import { formatHour } from '../formatting';

const HOUR_COUNT = 10;
const HOURS_PER_LABEL = 2;

const pillAppearances: Record<
  WalkAdvice['rating'],
  { fill: ColorName; icon: IconName; iconColor: ColorName }
> = {
  good: { fill: 'success', icon: 'paw', iconColor: 'onPrimary' },
  caution: { fill: 'star', icon: 'exclamation-thick', iconColor: 'onCream' },
  blocked: { fill: 'dangerFill', icon: 'close-thick', iconColor: 'text' },
};

function HourPill({ advice }: { advice: WalkAdvice }): ReactElement {
  const { t } = useTranslation();
  const { fill, icon, iconColor } = pillAppearances[advice.rating];
  const label = [
    formatHour(advice.time),
    t(`weather.situations.${advice.situation}.shortName`),
    t(`weather.ratings.${advice.rating}`),
  ].join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.pill, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={11} color={iconColor} />
    </View>
  );
}

export function WalkHourStrip({ hourlyAdvice }: { hourlyAdvice: WalkAdvice[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {chunk(hourlyAdvice.slice(0, HOUR_COUNT), HOURS_PER_LABEL).map((group, index) => (
        <View key={index} style={styles.group}>
          <View style={styles.row}>
            {group.map((advice) => (
              <HourPill key={advice.time} advice={advice} />
            ))}
          </View>
          <Text aria-hidden variant="caption" color="textSecondary" numberOfLines={1}>
            {index > 0 && group[0] ? formatHour(group[0].time) : t('weather.now')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  group: { flex: 1, gap: 2, paddingTop: spacing.xs },
  pill: {
    flex: 1,
    height: 16,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
