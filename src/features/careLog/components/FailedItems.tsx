import uniqBy from 'lodash/uniqBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Text } from '@/components/common';
import { Sheet, showErrorToast, useConfirmDialog } from '@/components/modal';
import { spacing } from '@/constants';
import { DOSE_CONFLICT_CODE, getSubjectId, type QueueItem } from '@/features/careQueue/operations';
import { useQueueActions, useQueueItems } from '@/features/careQueue/useCareQueue';
import { translateErrorCode } from '@/services/api/errors';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatMonthDay, formatTime } from '@/utils/seoulTime';

/** Every rejected item, whatever its day or dog, stays here until it is retried or discarded. */
export function FailedItems(): ReactElement | null {
  const failedItems = useQueueItems().filter(
    ({ failureCode }) => failureCode && failureCode !== DOSE_CONFLICT_CODE,
  );
  if (failedItems.length === 0) return null;
  return <FailureBanner items={uniqBy(failedItems, (item) => getSubjectId(item.operation))} />;
}

function FailureBanner({ items }: { items: QueueItem[] }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Banner
        tone="danger"
        message={t('careLog.failures.count', { count: items.length })}
        action={{ label: t('careLog.failures.review'), onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('careLog.failures.title')}
      >
        {items.map((item) => (
          <FailedItemCard key={item.id} item={item} />
        ))}
      </Sheet>
    </>
  );
}

function FailedItemCard({ item: { operation, failureCode } }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { retry, discard } = useQueueActions();
  const requestConfirmation = useConfirmDialog();
  const isEntry = 'entry' in operation;
  const { id, at } = isEntry ? operation.entry : operation.dose;
  const subject = isEntry ? t(`careLog.types.${operation.entry.type}`) : operation.medicationName;

  async function discardItem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('careLog.failures.discardTitle'),
      message: t('careLog.failures.discardMessage'),
      confirmLabel: t('careLog.failures.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discard(id).catch(showErrorToast);
  }

  return (
    <Card>
      <View>
        <Text variant="button">{t(`careLog.failures.kinds.${operation.kind}`, { subject })}</Text>
        <Text variant="caption" color="textSecondary">
          {joinMetadata(formatMonthDay(at), formatTime(at))}
        </Text>
      </View>
      {isEntry && operation.entry.value ? (
        <Text variant="bodySmall" selectable>
          {operation.entry.value}
        </Text>
      ) : null}
      <Text variant="bodySmall" color="danger">
        {translateErrorCode(failureCode) ?? t('common.apiErrors.validation_failed')}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t('careLog.failures.discard')}
          variant="secondary"
          size="small"
          onPress={discardItem}
          style={styles.button}
        />
        <Button
          label={t('common.retry')}
          size="small"
          onPress={() => retry(id).catch(showErrorToast)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
