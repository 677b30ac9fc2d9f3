import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components/common';
import { spacing } from '@/constants';
import { useQueueItems } from '@/features/careQueue/useCareQueue';
import { DogAvatar } from '@/features/dogs/components/DogAvatar';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatDate, getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

import { formatInterval, formatTimeOnDay } from '../medicationFormat';
import type { Medication } from '../queries';
import { listSlots } from '../slots';

type MedicationSummaryProps = { medication: Medication; onPress?: () => void };

export function MedicationSummary({ medication, onPress }: MedicationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const dog = useDogSelection().dogs.find(({ id }) => id === medication.dogId);
  const { endDate } = medication;
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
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
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </View>
      <ScheduleStatus medication={medication} />
    </Card>
  );
}

/** The dose that is due now or next, else why there is none. */
function ScheduleStatus({ medication }: { medication: Medication }): ReactElement | null {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const today = getSeoulDay(currentTime);
  const openSlot = listSlots([medication], useQueueItems(), useDogSelection().dogs).find(
    ({ doses, dueUntil }) => doses.length === 0 && currentTime < new Date(dueUntil),
  );
  if (openSlot) {
    const isOverdue = new Date(openSlot.scheduledAt) < currentTime;
    const time = formatTimeOnDay(openSlot.scheduledAt, today);
    return (
      <Badge
        tone={isOverdue ? 'danger' : 'primary'}
        icon="alarm-outline"
        label={t(isOverdue ? 'medications.overdueDose' : 'medications.nextDose', { time })}
      />
    );
  }
  if (!medication.active) return <Badge tone="cream" label={t('medications.paused')} />;
  const hasEnded = medication.endDate !== null && medication.endDate <= today;
  return hasEnded ? <Badge tone="cream" label={t('medications.ended')} /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
