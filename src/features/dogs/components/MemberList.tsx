import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, ListRow, QueryBoundary } from '@/components/common';
import { ActionSheet, showErrorToast, useConfirmDialog } from '@/components/modal';
import { spacing } from '@/constants';
import { useProfile } from '@/providers/ProfileProvider';
import { api, httpClient, type Schemas } from '@/services/api/client';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatDate } from '@/utils/seoulTime';

import { invalidateDogs, type Dog } from '../queries';

type Member = Schemas['MemberResponse'];

// Shows a carer who joins while the owner is looking at the code.
const POLL_INTERVAL_MS = 10_000;

export function MemberList({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const requestConfirmation = useConfirmDialog();
  const [managedMember, setManagedMember] = useState<Member | null>(null);
  const path = { dog_id: dog.id };
  const membersQuery = api.useQuery(
    'get',
    '/dogs/{dog_id}/members',
    { params: { path } },
    { refetchInterval: POLL_INTERVAL_MS, staleTime: 0 },
  );

  async function changeMember(change: 'transfer' | 'remove', member: Member): Promise<void> {
    const names = { nickname: member.nickname, name: dog.name };
    const isConfirmed = await requestConfirmation({
      title: t(`dogs.team.${change}.title`, names),
      message: t(`dogs.team.${change}.message`, names),
      confirmLabel: t(`dogs.team.${change}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      const { userId } = member;
      await (change === 'transfer'
        ? httpClient.PUT('/dogs/{dog_id}/owner', { params: { path }, body: { userId } })
        : httpClient.DELETE('/dogs/{dog_id}/members/{member_id}', {
            params: { path: { ...path, member_id: userId } },
          }));
    } catch (error) {
      showErrorToast(error);
    }
    await invalidateDogs();
  }

  function renderMember(member: Member): ReactElement {
    const nickname = member.nickname ?? '';
    const isSelf = member.userId === profile.id;
    return (
      <ListRow
        key={member.userId}
        icon={member.role === 'owner' ? 'star' : 'person'}
        tone={member.role === 'owner' ? 'cream' : 'primary'}
        title={isSelf ? t('dogs.team.self', { nickname }) : nickname}
        description={joinMetadata(
          t(`dogs.roles.${member.role}`),
          t('dogs.team.joinedOn', { date: formatDate(member.joinedAt) }),
        )}
        trailing={
          dog.role === 'owner' &&
          !isSelf && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('dogs.team.manage', { nickname })}
              color="textSecondary"
              onPress={() => setManagedMember(member)}
            />
          )
        }
      />
    );
  }

  return (
    <Card style={styles.card}>
      <QueryBoundary query={membersQuery} errorTitle={t('dogs.team.loadFailed')} isCompact>
        {(page) => page.items.map(renderMember)}
      </QueryBoundary>
      {managedMember && (
        <ActionSheet
          isVisible
          title={managedMember.nickname ?? ''}
          onClose={() => setManagedMember(null)}
          actions={[
            {
              icon: 'star-outline',
              label: t('dogs.team.transfer.action'),
              onPress: () => changeMember('transfer', managedMember),
            },
            {
              icon: 'person-remove-outline',
              label: t('dogs.team.remove.action'),
              isDestructive: true,
              onPress: () => changeMember('remove', managedMember),
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
});
