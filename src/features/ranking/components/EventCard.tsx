import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { formatInSeoul } from '@/utils/seoulTime';

import { getEventPhase, getRemainingTime, type EventPeriod } from '../eventPhase';

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

type EventCardProps = { event: EventPeriod; currentTime: Date };

export function EventCard({ event, currentTime }: EventCardProps): ReactElement {
  const { t } = useTranslation();
  const phase = getEventPhase(event, currentTime);
  // No-break spaces keep each time on one line.
  const period = [event.startsAt, event.endsAt]
    .map((time) => formatInSeoul(time, t('ranking.periodPattern')).replaceAll(' ', '\u00a0'))
    .join(' – ');
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text variant="caption" color="onPrimary">
            {period}
          </Text>
          <Text role="heading" variant="cardTitle" color="onPrimary">
            {t(`ranking.phases.${phase}`)}
          </Text>
        </View>
        <Icon name={phase === 'ended' ? 'flag' : 'trophy'} size={32} color="star" />
      </View>
      {phase !== 'ended' && (
        <Countdown
          deadline={phase === 'upcoming' ? event.startsAt : event.endsAt}
          currentTime={currentTime}
        />
      )}
    </Card>
  );
}

type CountdownProps = { deadline: string; currentTime: Date };

function Countdown({ deadline, currentTime }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const remainingTime = getRemainingTime(deadline, currentTime);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('ranking.remainingTime', remainingTime)}
      style={styles.countdown}
    >
      {UNITS.map((unit) => (
        <View key={unit} style={styles.tile}>
          <Text variant="header" color="primary" maxFontSizeMultiplier={1.3} style={styles.digits}>
            {String(remainingTime[unit]).padStart(2, '0')}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t(`ranking.units.${unit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderColor: colors.primary, backgroundColor: colors.primary },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  countdown: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
