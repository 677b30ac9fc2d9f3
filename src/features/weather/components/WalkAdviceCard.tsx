import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants';

import { ratingTones, situationIcons } from '../appearance';
import type { Forecast, WalkAdvice } from '../forecast';
import { formatCurrentReading, formatWalkWindow, getAdviceText } from '../formatting';
import { useForecast } from '../hooks/useForecast';
import { useWeatherLocation } from '../hooks/useWeatherLocation';
import { WalkAdviceFallback } from './WalkAdviceFallback';
import { WalkHourStrip } from './WalkHourStrip';

type AdviceContentProps = { forecast: Forecast; advice: WalkAdvice; areaName: string | null };

function AdviceContent({ forecast, advice, areaName }: AdviceContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card tone={ratingTones[advice.rating]} style={styles.card}>
      <View style={styles.heading}>
        <Icon {...situationIcons[advice.situation]} size={38} />
        <View style={styles.flexible}>
          <Text variant="cardTitle" role="heading">
            {t(`weather.situations.${advice.situation}.title`)}
          </Text>
          <View style={styles.metadata}>
            <Text variant="caption" color="textSecondary">
              {formatCurrentReading(advice, forecast.observation)}
            </Text>
            {areaName ? (
              <View style={styles.area}>
                <Icon name="location" size={12} color="textSecondary" />
                <Text variant="caption" color="textSecondary" style={styles.areaName}>
                  {areaName}
                </Text>
              </View>
            ) : null}
          </View>
        </View>
      </View>
      <Text variant="bodySmall">{getAdviceText(advice)}</Text>
      {advice.hasAsphaltWarning && (
        <View style={styles.warning}>
          <Icon name="warning" size={16} color="danger" />
          <Text variant="label" color="danger" style={styles.flexible}>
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
  const { coordinate, areaName } = useWeatherLocation();
  const query = useForecast(coordinate);
  const forecast = query.data;
  if (!forecast?.walkAdvice) return <WalkAdviceFallback query={query} />;
  return <AdviceContent forecast={forecast} advice={forecast.walkAdvice} areaName={areaName} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  // The area wraps as a unit, since a romanized name would otherwise break at a hyphen.
  metadata: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  area: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  areaName: { flexShrink: 1 },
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
