import { useQuery } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/common';
import { showErrorToast, showToast } from '@/components/modal';
import { spacing } from '@/constants';
import { DOSE_CONFLICT_CODE, type DoseOperation } from '@/features/careQueue/operations';
import { useQueueActions, useQueueItems } from '@/features/careQueue/useCareQueue';
import { getSeoulDay } from '@/utils/seoulTime';

import { describeDose } from '../medicationFormat';
import { getMedicationsQueryOptions } from '../queries';

/** The user's doses that the server refused because a teammate's came first. */
export function DoseConflicts(): ReactElement[] {
  return useQueueItems().flatMap(({ id, operation, failureCode }) =>
    'dose' in operation && failureCode === DOSE_CONFLICT_CODE ? (
      <DoseConflictCard key={id} operation={operation} />
    ) : (
      []
    ),
  );
}

function DoseConflictCard({ operation }: { operation: DoseOperation }): ReactElement {
  const { t } = useTranslation();
  const { retry, discard } = useQueueActions();
  const { dose, medicationName } = operation;
  const { data } = useQuery(getMedicationsQueryOptions(getSeoulDay(dose.scheduledAt)));
  const firstDose = data?.items
    .find(({ id }) => id === dose.medicationId)
    ?.slots.find(({ scheduledAt }) => Date.parse(scheduledAt) === Date.parse(dose.scheduledAt))
    ?.doses.at(0);
  const title = t('medications.duplicate.conflictTitle', { name: medicationName });

  // The card may be outside the viewport, and the user may be about to give the dose.
  useEffect(() => {
    showToast(title, { isError: true });
    void notificationAsync(NotificationFeedbackType.Warning);
  }, [title]);

  return (
    <Card tone="danger">
      <View testID="dose-conflict" style={styles.row}>
        <Icon name="warning" size={22} color="danger" />
        <View style={styles.flexible}>
          <Text variant="button" color="danger">
            {title}
          </Text>
          {firstDose && (
            <Text variant="bodySmall">{describeDose(firstDose, getSeoulDay(dose.at))}</Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t('medications.duplicate.message')}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('medications.duplicate.confirm')}
          variant="secondary"
          size="small"
          onPress={() => retry(dose.id).catch(showErrorToast)}
          style={styles.button}
        />
        <Button
          label={t('medications.duplicate.discard')}
          size="small"
          onPress={() => discard(dose.id).catch(showErrorToast)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
