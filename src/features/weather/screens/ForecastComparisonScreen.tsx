import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  QueryBoundary,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  StateMessage,
  Text,
  Touchable,
} from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { radii, spacing } from '@/constants';
import { joinMetadata } from '@/utils/joinMetadata';

import { describeAgreement } from '../agreementText';
import { ForecastTable } from '../components/ForecastTable';
import { TemperatureChart } from '../components/TemperatureChart';
import type { Forecast } from '../forecast';
import { useForecast } from '../hooks/useForecast';
import { useWeatherLocation } from '../hooks/useWeatherLocation';

const OPEN_METEO_URL = 'https://open-meteo.com/';

function Attribution(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="caption" color="textSecondary">
        {t('weather.comparison.jmaNote')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('weather.comparison.attribution')}
      </Text>
      <Touchable role="link" onPress={() => Linking.openURL(OPEN_METEO_URL)} style={styles.link}>
        <Text variant="label" color="primary">
          {t('weather.credit')}
        </Text>
        <Icon name="open-outline" size={14} color="primary" />
      </Touchable>
    </View>
  );
}

type ComparisonProps = { forecast: Forecast; areaName: string | null; onRetry: () => void };

function Comparison({ forecast, areaName, onRetry }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const availableSources = forecast.sources.filter((source) => source.isAvailable);
  const hours = availableSources[0]?.hourlyForecasts.map(({ time }) => time);
  if (!hours) {
    return (
      <StateMessage
        title={t('weather.noForecast')}
        description={t('weather.noForecastDescription')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }

  const agreement = describeAgreement(forecast);
  const title =
    availableSources.length === 1 ? t('weather.comparison.singleSourceTitle') : agreement?.title;
  return (
    <>
      <Card tone="primary" style={styles.summary}>
        <Text variant="caption" color="textSecondary">
          {joinMetadata(areaName, t('weather.comparison.period', { count: hours.length }))}
        </Text>
        {title && <Text variant="cardTitle">{title}</Text>}
        {agreement && <Text variant="bodySmall">{agreement.sentence}</Text>}
        <TemperatureChart sources={availableSources} hours={hours} />
      </Card>
      <View>
        <SectionHeading title={t('weather.comparison.tableTitle')} />
        <ForecastTable sources={forecast.sources} hours={hours} />
      </View>
      <Attribution />
    </>
  );
}

export function ForecastComparisonScreen(): ReactElement {
  const { t } = useTranslation();
  const { coordinate, areaName } = useWeatherLocation();
  const query = useForecast(coordinate);
  return (
    <ScrollScreen title={t('weather.comparison.title')} onRefresh={query.refetch}>
      <QueryBoundary
        query={query}
        errorTitle={t('weather.errorTitle')}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={232} radius={radii.card} />
            {Array.from({ length: 5 }, (_, index) => (
              <Skeleton key={index} height={54} radius={radii.input} />
            ))}
          </SkeletonGroup>
        }
      >
        {(forecast) => (
          <Comparison forecast={forecast} areaName={areaName} onRetry={query.refetch} />
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  link: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.xs },
});
