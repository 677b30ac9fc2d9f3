import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  QueryBoundary,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '@/components/common';
import { radii, spacing } from '@/constants';

import { ratingTones, situationIcons } from '../appearance';
import type { Forecast } from '../forecast';
import { formatCurrentReading, formatWalkWindow, getAdviceText } from '../formatting';
import { useForecast } from '../hooks/useForecast';
import { useWeatherLocation } from '../hooks/useWeatherLocation';
import { NoForecastMessage } from './NoForecastMessage';
import { WalkHourStrip } from './WalkHourStrip';

type AdviceContentProps = { forecast: Forecast; areaName: string | null; onRetry: () => void };

function AdviceContent({ forecast, areaName, onRetry }: AdviceContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const advice = forecast.walkAdvice;
  if (!advice) return <NoForecastMessage isCompact onRetry={onRetry} />;

  const details = [formatCurrentReading(advice, forecast.observation), areaName];
  return (
    <Card tone={ratingTones[advice.rating]} style={styles.card}>
      <View style={styles.heading}>
        <Icon {...situationIcons[advice.situation]} size={38} />
        <View style={styles.fill}>
          <Text variant="cardTitle" role="heading">
            {t(`weather.situations.${advice.situation}.title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <Text variant="bodySmall">{getAdviceText(advice)}</Text>
      {advice.hasAsphaltWarning && (
        <View style={styles.warning}>
          <Icon name="warning" size={16} color="danger" />
          <Text variant="label" color="danger" style={styles.fill}>
            {t('weather.asphaltWarning')}
          </Text>
        </View>
      )}
      <WalkHourStrip hourlyAdvice={forecast.hourlyAdvice} />
      <View style={styles.footer}>
        <Text variant="button" color={advice.recommendedWindow ? 'success' : 'text'}>
          {formatWalkWindow(advice)}
        </Text>
        <Touchable onPress={() => navigation.navigate('ForecastComparison')} style={styles.link}>
          <Text variant="label" color="primary">
            {t('weather.compareLink')}
          </Text>
          <Icon name="chevron-forward" size={14} color="primary" />
        </Touchable>
      </View>
    </Card>
  );
}

export function WalkAdviceCard(): ReactElement {
  const { t } = useTranslation();
  const { coordinate, areaName } = useWeatherLocation();
  const query = useForecast(coordinate);
  return (
    <QueryBoundary
      query={query}
      isCompact
      errorTitle={t('weather.errorTitle')}
      skeleton={
        <SkeletonGroup>
          <Skeleton height={188} radius={radii.card} />
        </SkeletonGroup>
      }
    >
      {(forecast) => (
        <AdviceContent forecast={forecast} areaName={areaName} onRetry={query.refetch} />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  link: { flexDirection: 'row', alignItems: 'center' },
});
