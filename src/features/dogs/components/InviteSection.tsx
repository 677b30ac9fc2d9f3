import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, Text } from '@/components/common';
import { showErrorToast, showToast, useConfirmDialog } from '@/components/modal';
import { spacing } from '@/constants';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { api, type Schemas } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';
import { formatMonthDay, formatTime } from '@/utils/seoulTime';

import { createInviteLink } from '../inviteCodes';
import type { Dog } from '../queries';

const POLL_INTERVAL_MS = 10_000;

const mutationOptions = {
  onSuccess: () => invalidateRoutes('/invites'),
  onError: showErrorToast,
};

/** The owner's unused codes, and the button that makes another. */
export function InviteSection({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation();
  const invitesQuery = api.useQuery(
    'get',
    '/invites',
    { params: { query: { dogId: dog.id } } },
    { refetchInterval: POLL_INTERVAL_MS, staleTime: 0 },
  );
  const createMutation = api.useMutation('post', '/invites', mutationOptions);
  const pendingInvites =
    invitesQuery.data?.items.filter(({ status }) => status === 'pending') ?? [];
  return (
    <>
      {pendingInvites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      <Button
        label={t(pendingInvites.length > 0 ? 'dogs.invite.createAnother' : 'dogs.invite.create')}
        icon="person-add"
        variant={pendingInvites.length > 0 ? 'secondary' : 'primary'}
        size="medium"
        isBusy={createMutation.isPending}
        onPress={() => createMutation.mutate({ body: { dogId: dog.id } })}
      />
    </>
  );
}

function InviteCard({ invite }: { invite: Schemas['InviteResponse'] }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const requestConfirmation = useConfirmDialog();
  const revokeMutation = api.useMutation('delete', '/invites/{invite_id}', mutationOptions);
  const { code, dogName, expiresAt } = invite;

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showToast(t('common.copied'));
  }

  function shareCode(): void {
    const link = createInviteLink(code);
    void sharing.shareText(t('dogs.invite.message', { name: dogName, code, link }));
  }

  async function revokeCode(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dogs.invite.revokeTitle'),
      message: t('dogs.invite.revokeMessage', { code }),
      confirmLabel: t('dogs.invite.revoke'),
      cancelLabel: t('dogs.invite.keep'),
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate({ params: { path: { invite_id: invite.id } } });
  }

  return (
    <Card tone="cream">
      <Text variant="label" color="onCream" align="center">
        {t('dogs.join.code')}
      </Text>
      <Text testID="invite-code" variant="display" align="center" selectable style={styles.code}>
        {code}
      </Text>
      <Text variant="caption" color="onCream" align="center">
        {t('dogs.invite.expiry', { date: formatMonthDay(expiresAt), time: formatTime(expiresAt) })}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t('common.copy')}
          icon="copy-outline"
          variant="secondary"
          size="medium"
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          label={t('common.share')}
          icon="share-outline"
          size="medium"
          onPress={shareCode}
          style={styles.button}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={t('dogs.invite.revoke')}
        color="onCream"
        size={20}
        isDisabled={revokeMutation.isPending}
        onPress={revokeCode}
        style={styles.revokeButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6 },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  button: { flex: 1 },
  revokeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
