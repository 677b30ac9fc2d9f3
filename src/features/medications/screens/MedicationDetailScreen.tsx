import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow, PagedList, SectionHeading, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { useConfirmedDeletion } from '@/components/modal/useConfirmedDeletion';
import { spacing } from '@/constants';
import { api, cursorPagination, httpClient } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';
import { formatMonthDay, formatTime, getSeoulDay } from '@/utils/seoulTime';

import { MedicationBoundary } from '../components/MedicationBoundary';
import { MedicationSummary } from '../components/MedicationSummary';
import { describeDose } from '../medicationFormat';
import type { Dose, Medication } from '../queries';

type DetailProps = StaticScreenProps<{ medicationId: string }>;

export function MedicationDetailScreen({ route }: DetailProps): ReactElement {
  return (
    <MedicationBoundary medicationId={route.params.medicationId}>
      {(medication) => <MedicationDetail medication={medication} />}
    </MedicationBoundary>
  );
}

function MedicationDetail({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion();
  const params = { path: { medication_id: medication.id } };
  const historyQuery = api.useInfiniteQuery(
    'get',
    '/medications/{medication_id}/doses',
    { params },
    { ...cursorPagination, staleTime: 0 },
  );
  const doseCounts = countBy(
    historyQuery.data?.pages.flatMap((page) => page.items),
    'scheduledAt',
  );

  function deleteMedication(): Promise<void> {
    return confirmDeletion({
      title: t('medications.delete.title', { name: medication.name }),
      message: t('medications.delete.message'),
      async deleteItem() {
        await httpClient.DELETE('/medications/{medication_id}', { params });
        navigation.goBack();
        await invalidateRoutes('/medications');
      },
    });
  }

  function renderDose(dose: Dose): ReactElement {
    const isDuplicate = (doseCounts[dose.scheduledAt] ?? 0) > 1;
    return (
      <ListRow
        icon={isDuplicate ? 'warning' : 'checkmark'}
        tone={isDuplicate ? 'danger' : 'success'}
        title={`${formatMonthDay(dose.scheduledAt)} ${formatTime(dose.scheduledAt)}`}
        description={describeDose(dose, getSeoulDay(dose.scheduledAt))}
        value={isDuplicate ? t('medications.history.duplicate') : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('medications.detailTitle')}
      headerRight={
        <>
          <IconButton
            icon="create-outline"
            label={t('medications.edit')}
            onPress={() => navigation.navigate('MedicationEditor', { medicationId: medication.id })}
          />
          <IconButton
            icon="trash-outline"
            label={t('medications.delete.action')}
            onPress={deleteMedication}
          />
        </>
      }
    >
      <PagedList
        query={historyQuery}
        renderItem={renderDose}
        itemGap={0}
        errorTitle={t('medications.history.loadFailed')}
        emptyState={<StateMessage title={t('medications.history.empty')} isCompact />}
        header={
          <View style={styles.header}>
            <MedicationSummary medication={medication} />
            <SectionHeading title={t('medications.history.title')} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
