import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, ListRow, QueryBoundary } from '@/components/common';
import { spacing } from '@/constants';
import { isOnDay } from '@/features/careLog/days';
import { POLL_INTERVAL_MS } from '@/features/careLog/queries';
import { useQueueItems } from '@/features/careQueue/useCareQueue';
import type { Dog } from '@/features/dogs/queries';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getSeoulDay } from '@/utils/seoulTime';

import { formatTimeOnDay } from '../medicationFormat';
import { getMedicationsQueryOptions, type Medication } from '../queries';
import {
  filterTodaySlots,
  findRecentDose,
  getSlotKey,
  isScheduleCurrent,
  listSlots,
} from '../slots';
import { SlotRow } from './SlotRow';

type DoseScheduleProps = { dogs: Dog[]; day: string; isToday: boolean };

/** The day's slots. A past day without any shows nothing. */
export function DoseSchedule({ dogs, day, isToday }: DoseScheduleProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const isOnline = useIsOnline();
  const queueItems = useQueueItems();
  const medicationsQuery = useQuery({
    ...getMedicationsQueryOptions(isToday ? undefined : day),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
  // An outdated response has no slots for today, which would read as "no doses".
  const isOutdated = isToday && !isScheduleCurrent(medicationsQuery.dataUpdatedAt, currentTime);
  const data = isOutdated ? undefined : medicationsQuery.data;
  const allSlots = listSlots(data?.items ?? [], queueItems, dogs);
  const slots = isToday
    ? filterTodaySlots(allSlots, day, currentTime)
    : allSlots.filter((slot) => isOnDay(slot.scheduledAt, day));
  if (!isToday && slots.length === 0) return null;

  function renderEmptyRow(medications: Medication[]): ReactElement {
    if (!medications.some(({ dogId }) => dogs.some((dog) => dog.id === dogId))) {
      return (
        <ListRow
          icon="pill"
          title={t('medications.add')}
          description={t('medications.empty.description')}
          onPress={() => navigation.navigate('MedicationEditor', { dogId: dogs[0]?.id })}
        />
      );
    }
    const nextSlot = allSlots.find((slot) => new Date(slot.scheduledAt) > currentTime);
    return (
      <ListRow
        icon="pill"
        title={t('medications.noneToday')}
        description={
          nextSlot &&
          t('medications.next', {
            name: nextSlot.medication.name,
            time: formatTimeOnDay(nextSlot.scheduledAt, day),
          })
        }
        onPress={() => navigation.navigate('Medications')}
      />
    );
  }

  if (slots.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <QueryBoundary
          query={{ ...medicationsQuery, data }}
          errorTitle={t('medications.loadFailed')}
          isCompact
        >
          {({ items }) => renderEmptyRow(items)}
        </QueryBoundary>
      </Card>
    );
  }
  const hasOpenTeamSlot = slots.some(({ doses, dog }) => doses.length === 0 && dog.memberCount > 1);
  const fetchedAt = new Date(medicationsQuery.dataUpdatedAt).toISOString();
  return (
    <Card style={styles.card}>
      {hasOpenTeamSlot && (!isOnline || medicationsQuery.isError) && (
        <Banner
          icon="time-outline"
          message={t('medications.staleSchedule', {
            time: formatTimeOnDay(fetchedAt, getSeoulDay(currentTime)),
          })}
        />
      )}
      {slots.map((slot) => (
        <SlotRow
          key={getSlotKey(slot)}
          slot={slot}
          day={day}
          isToday={isToday}
          isOverdue={new Date(slot.scheduledAt) < currentTime}
          recentDose={findRecentDose(allSlots, slot, currentTime)}
        />
      ))}
      <Button
        label={t('medications.manage')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Medications')}
        style={styles.manageButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { paddingVertical: spacing.xs },
  card: { gap: spacing.md, paddingBottom: 0 },
  manageButton: { marginTop: -spacing.md },
});
