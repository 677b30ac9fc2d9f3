import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/common';
import { colors, radii, spacing, type ColorName } from '@/constants';
import type { Schemas } from '@/services/api/client';
import { toSeoulWallClock } from '@/utils/seoulTime';

import { sourceColors } from '../appearance';
import type { SourceForecast } from '../forecast';
import { formatHour, formatProbability, formatTemperature } from '../formatting';

const SOURCE_COLUMN_WIDTH = 72;
const CELL_WIDTH = 50;
const CELL_HEIGHT = 54;
const HEADER_HEIGHT = 20;
const MAX_FONT_SCALE = 2;

function getCellColor(probability: number | null): ColorName {
  if (probability === null || probability < 20) return 'card';
  return probability < 50 ? 'primaryTint' : 'primaryDeepTint';
}

type ForecastCellProps = {
  sourceName: string;
  forecast: Schemas['HourlyForecast'];
  size: ViewStyle;
};

function ForecastCell({ sourceName, forecast, size }: ForecastCellProps): ReactElement {
  const { t } = useTranslation();
  const { time, temperature, precipitationProbability: probability } = forecast;
  const notProvided = t('weather.comparison.notProvided');
  const label = t('weather.comparison.cellLabel', {
    source: sourceName,
    hour: formatHour(time),
    temperature: temperature === null ? notProvided : formatTemperature(temperature),
    probability: probability === null ? notProvided : formatProbability(probability),
  });
  const color = getCellColor(probability);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.cell, size, { backgroundColor: colors[color] }]}
    >
      <Text variant="button">{formatTemperature(temperature)}</Text>
      <Text variant="caption" color={color === 'primaryDeepTint' ? 'text' : 'primary'}>
        {formatProbability(probability)}
      </Text>
    </View>
  );
}

type ForecastTableProps = { sources: SourceForecast[]; hours: string[] };

/** The hours scroll sideways, while the source names and any "unavailable" row stay in view. */
export function ForecastTable({ sources, hours }: ForecastTableProps): ReactElement {
  const { t } = useTranslation();
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const cellSize = { width: CELL_WIDTH * scale, height: CELL_HEIGHT * scale };
  const headerSize = { width: cellSize.width, height: HEADER_HEIGHT * scale };
  const sourceColumnWidth = SOURCE_COLUMN_WIDTH * scale;

  function formatColumnHeader(time: string, index: number): string {
    if (index === 0) return t('weather.now');
    return toSeoulWallClock(time).getHours() === 0 ? t('weather.tomorrow') : formatHour(time);
  }

  return (
    <View>
      <View style={styles.rows}>
        <View style={headerSize} />
        {sources.map(({ source, isAvailable }) => (
          <View key={source} style={[styles.sourceRow, { height: cellSize.height }]}>
            <View style={[styles.sourceName, { width: sourceColumnWidth }]}>
              <View
                style={[
                  styles.dot,
                  { backgroundColor: colors[isAvailable ? sourceColors[source] : 'controlBorder'] },
                ]}
              />
              <Text variant="label">{t(`weather.sources.${source}`)}</Text>
            </View>
            {!isAvailable && (
              <View style={[styles.cell, styles.unavailable]}>
                <Text variant="caption" color="textSecondary" align="center">
                  {t('weather.comparison.unavailable')}
                </Text>
              </View>
            )}
          </View>
        ))}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={[styles.scroller, { left: sourceColumnWidth }]}
        contentContainerStyle={styles.scrollerContent}
      >
        <View style={styles.rows}>
          <View aria-hidden style={styles.hourRow}>
            {hours.map((time, index) => (
              <Text
                key={time}
                variant="caption"
                color="textSecondary"
                align="center"
                style={headerSize}
              >
                {formatColumnHeader(time, index)}
              </Text>
            ))}
          </View>
          {sources.map(({ source, hourlyForecasts }) => (
            <View key={source} style={[styles.hourRow, { height: cellSize.height }]}>
              {hourlyForecasts.map((forecast) => (
                <ForecastCell
                  key={forecast.time}
                  sourceName={t(`weather.sources.${source}`)}
                  forecast={forecast}
                  size={cellSize}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  sourceRow: { flexDirection: 'row' },
  sourceName: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  // Runs to the screen's edge, where a cut-off cell shows that the hours scroll.
  scroller: { position: 'absolute', top: 0, bottom: 0, right: -spacing.gutter },
  scrollerContent: { paddingRight: spacing.gutter },
  hourRow: { flexDirection: 'row', gap: 3 },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  unavailable: { flex: 1, backgroundColor: colors.card },
});
