import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/common';
import { colors, spacing } from '@/constants';

const BAR_WIDTH = 22;
const TRACK_HEIGHT = 112;

type Bar = { label: string; value: number; accessibilityLabel: string };

/** Any value above 0 fills at least a circle, and the highest fills the track. */
function getBarHeight(value: number, maxValue: number): number {
  return Math.max(BAR_WIDTH, (value / maxValue) * TRACK_HEIGHT);
}

export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const pillProps = { width: BAR_WIDTH, rx: BAR_WIDTH / 2 };
  return (
    <View style={styles.chart}>
      {bars.map(({ label, value, accessibilityLabel }) => {
        const height = getBarHeight(value, maxValue);
        const isHighest = value === maxValue;
        return (
          <View
            key={label}
            accessible
            role="img"
            aria-label={accessibilityLabel}
            style={styles.bar}
          >
            <Text
              variant="caption"
              weight="bold"
              color={isHighest ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value.toLocaleString()}
            </Text>
            <Svg width={BAR_WIDTH} height={TRACK_HEIGHT}>
              <Rect {...pillProps} height={TRACK_HEIGHT} fill={colors.page} />
              {value > 0 && (
                <Rect
                  {...pillProps}
                  testID="bar"
                  y={TRACK_HEIGHT - height}
                  height={height}
                  fill={isHighest ? colors.primary : colors.primaryFill}
                />
              )}
            </Svg>
            <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  bar: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
