import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polyline } from 'react-native-svg';

import { Text } from '@/components/common';
import { colors, spacing } from '@/constants';

import { sourceColors } from '../appearance';
import type { SourceForecast } from '../forecast';
import { formatHour, formatTemperature } from '../formatting';

const PLOT_HEIGHT = 104;
// Half of a caption's line height, which puts each guide line beside its label.
const INSET = 9;
const HOURS_PER_LABEL = 6;

type TemperatureChartProps = { sources: SourceForecast[]; hours: string[] };

export function TemperatureChart({ sources, hours }: TemperatureChartProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const temperatures = sources.flatMap(({ hourlyForecasts }) =>
    hourlyForecasts.flatMap(({ temperature }) => temperature ?? []),
  );
  const min = Math.floor(Math.min(...temperatures));
  const max = Math.max(Math.ceil(Math.max(...temperatures)), min + 1);
  const hourWidth = width / hours.length;
  const getY = (temperature: number): number =>
    INSET + ((max - temperature) / (max - min)) * (PLOT_HEIGHT - 2 * INSET);
  const getPoints = ({ hourlyForecasts }: SourceForecast): string =>
    hourlyForecasts
      .flatMap(({ temperature }, index) =>
        temperature === null ? [] : `${(index + 0.5) * hourWidth},${getY(temperature)}`,
      )
      .join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('weather.comparison.chartLabel', { min, max })}
      style={styles.chart}
    >
      <View style={styles.valueLabels}>
        {[max, min].map((temperature) => (
          <Text key={temperature} variant="caption" color="textSecondary" align="right">
            {formatTemperature(temperature)}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {[getY(max), getY(min)].map((y) => (
            <Line
              key={y}
              x2={width}
              y1={y}
              y2={y}
              stroke={colors.primaryFill}
              strokeDasharray="2 4"
            />
          ))}
          {[...sources].reverse().map((source) => (
            <Polyline
              key={source.source}
              points={getPoints(source)}
              fill="none"
              stroke={colors[sourceColors[source.source]]}
              strokeWidth={source.source === 'kma' ? 3 : 1.75}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        <View style={styles.hourLabels}>
          {hours
            .filter((_, index) => index % HOURS_PER_LABEL === 0)
            .map((time, index) => (
              <Text
                key={time}
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={{ width: hourWidth * HOURS_PER_LABEL }}
              >
                {index === 0 ? t('weather.now') : formatHour(time)}
              </Text>
            ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  valueLabels: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1, overflow: 'hidden' },
  hourLabels: { flexDirection: 'row' },
});
