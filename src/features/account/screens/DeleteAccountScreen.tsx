import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Icon, Text } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { showToast, useConfirmDialog } from '@/components/modal';
import { spacing } from '@/constants';
import { deleteAccount } from '@/features/auth/authentication';
import { StepIntroduction } from '@/features/auth/components/StepIntroduction';
import { useDogsQuery } from '@/features/dogs/queries';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { getErrorMessage } from '@/services/api/errors';

type ConsequenceCardProps = { kind: 'deleted' | 'kept'; dogNotes: string[] };

function ConsequenceCard({ kind, dogNotes }: ConsequenceCardProps): ReactElement {
  const { t } = useTranslation();
  const items = t(`account.deletion.${kind}.items`, { returnObjects: true });
  const isDeleted = kind === 'deleted';
  return (
    <Card tone={isDeleted ? 'danger' : 'neutral'}>
      <Text role="heading" variant="cardTitle" color={isDeleted ? 'danger' : 'text'}>
        {t(`account.deletion.${kind}.title`)}
      </Text>
      {[...dogNotes, ...Object.values(items)].map((text, index) => (
        <View key={index} style={styles.item}>
          <Icon
            name={isDeleted ? 'close' : 'checkmark'}
            color={isDeleted ? 'danger' : 'textSecondary'}
          />
          <Text variant="bodySmall" style={styles.itemText}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const requestConfirmation = useConfirmDialog();
  const { data: dogs = [] } = useDogsQuery();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services),
    onSuccess: () => showToast(t('account.deletion.done')),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.description'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ScrollScreen
      title={t('account.deletion.title')}
      footer={
        <>
          {deletion.isError && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
          <Button
            label={t('account.deletion.submit')}
            variant="danger"
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <StepIntroduction
        icon="hand-left"
        title={t('account.deletion.heading')}
        description={t('account.deletion.description')}
      />
      <ConsequenceCard
        kind="deleted"
        dogNotes={dogs
          .filter(({ memberCount }) => memberCount === 1)
          .map(({ name }) => t('account.deletion.deleted.dog', { name }))}
      />
      <ConsequenceCard
        kind="kept"
        dogNotes={dogs
          .filter(({ memberCount }) => memberCount > 1)
          .map(({ name, role }) => t(`account.deletion.kept.dog.${role}`, { name }))}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  itemText: { flex: 1 },
});
