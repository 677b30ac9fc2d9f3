import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Banner, Button, IconButton, IconDisc, Text } from '@/components/common';
import { ActionSheet, type SheetAction } from '@/components/modal';
import { spacing } from '@/constants';
import { useQueueItems } from '@/features/careQueue/useCareQueue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/providers/ProfileProvider';
import { joinMetadata } from '@/utils/joinMetadata';

import { useDoseActions } from '../hooks/useDoseActions';
import { describeDose, formatInterval, formatTimeOnDay } from '../medicationFormat';
import type { Dose } from '../queries';
import type { MedicationSlot } from '../slots';

type SlotRowProps = {
  slot: MedicationSlot;
  day: string;
  isToday: boolean;
  isOverdue: boolean;
  recentDose: Dose | undefined;
};

export function SlotRow({ slot, day, isToday, isOverdue, recentDose }: SlotRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const queueItems = useQueueItems();
  const { giveDose, undoDose } = useDoseActions(slot, { isBackdated: !isToday, recentDose });
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { medication, dog, doses } = slot;
  const title = joinMetadata(medication.name, dog.name);
  const time = formatTimeOnDay(slot.scheduledAt, day);
  const ownDose = doses.filter((dose) => dose.givenBy === profile.id).at(-1);
  const isQueued = queueItems.some(
    ({ operation }) => operation.kind === 'giveDose' && operation.dose.id === ownDose?.id,
  );

  const menuActions: SheetAction[] = [
    {
      icon: 'time-outline',
      label: t('medications.history.open'),
      onPress: () => navigation.navigate('MedicationDetail', { medicationId: medication.id }),
    },
    {
      icon: 'add-circle-outline',
      label: t('medications.giveAgain'),
      onPress: giveDose,
    },
  ];
  if (ownDose) {
    menuActions.push({
      icon: 'arrow-undo-outline',
      label: t('medications.undo'),
      isDestructive: true,
      onPress: () => undoDose(ownDose),
    });
  }

  return (
    <View testID="medication-slot" style={styles.slot}>
      <View style={styles.row}>
        <IconDisc icon="pill" size={34} />
        <View style={styles.texts}>
          <Text variant="button">{title}</Text>
          {doses.length === 0 && (
            <Text variant="caption" color="textSecondary">
              {joinMetadata(time, medication.dose, formatInterval(medication))}
            </Text>
          )}
          {doses.length === 0 && isOverdue && (
            <Text variant="caption" weight="bold" color="danger">
              {t(isToday ? 'medications.overdue' : 'medications.missed')}
            </Text>
          )}
          {doses.map((dose) => (
            <Text key={dose.id} variant="caption" color="textSecondary">
              {describeDose(dose, day)}
            </Text>
          ))}
          {isQueued && !isOnline && (
            <Badge tone="cream" icon="cloud-offline-outline" label={t('careLog.sync.queued')} />
          )}
        </View>
        {doses.length === 0 ? (
          <Button
            label={t('medications.give')}
            accessibilityLabel={t('medications.giveLabel', { title, time })}
            size="small"
            onPress={giveDose}
          />
        ) : (
          <IconButton
            icon={doses.length > 1 ? 'warning' : 'checkmark-circle'}
            color={doses.length > 1 ? 'danger' : 'success'}
            size={26}
            label={t('medications.givenLabel', { title, time })}
            onPress={() => setIsMenuVisible(true)}
          />
        )}
      </View>
      {doses.length > 1 && (
        <Banner tone="danger" message={t('medications.doubleDose', { count: doses.length })} />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        title={joinMetadata(title, time)}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  // With less width than `flexBasis`, the button moves to its own line.
  texts: { flexGrow: 1, flexBasis: 110, gap: 1 },
});
