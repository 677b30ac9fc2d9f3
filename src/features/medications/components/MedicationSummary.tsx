import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components/common';
import { spacing } from '@/constants';
import { DogAvatar } from '@/features/dogs/components/DogAvatar';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatDate, getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

import { formatInterval, formatTimeOnDay } from '../medicationFormat';
import type { Medication } from '../queries';

type MedicationSummaryProps = { medication: Medication; onPress?: () => void };

export function MedicationSummary({ medication, onPress }: MedicationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const dog = useDogSelection().dogs.find(({ id }) => id === medication.dogId);
  const { endDate } = medication;
  const nextSlot = medication.slots.find(
    (slot) => slot.doses.length === 0 && new Date(slot.scheduledAt) > currentTime,
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <DogAvatar dog={dog} size={48} />
      <View style={styles.texts}>
        <Text variant="cardTitle">{medication.name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {joinMetadata(
            dog?.name,
            medication.dose,
            `${formatInterval(medication)} ${medication.times.join(', ')}`,
            endDate && t('medications.until', { date: formatDate(parseSeoulDay(endDate)) }),
          )}
        </Text>
        {nextSlot ? (
          <Badge
            tone="primary"
            icon="alarm-outline"
            label={t('medications.nextDose', {
              time: formatTimeOnDay(nextSlot.scheduledAt, getSeoulDay(currentTime)),
            })}
          />
        ) : (
          <Badge
            tone="cream"
            label={t(medication.active ? 'medications.ended' : 'medications.paused')}
          />
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
