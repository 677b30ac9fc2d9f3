import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, PagedList, StateMessage } from '@/components/common';
import { api, cursorPagination, type Schemas } from '@/services/api/client';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatDate } from '@/utils/seoulTime';

const STATUS_TONES = { pending: 'cream', used: 'success', expired: 'neutral' } as const;

function SentInviteRow({ invite }: { invite: Schemas['InviteResponse'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, dogId, dogName, code, usedByNickname, createdAt } = invite;
  return (
    <ListRow
      icon="people"
      title={t('account.invitations.teamName', { name: dogName })}
      description={joinMetadata(
        status === 'used' ? (usedByNickname ?? t('common.deletedUser')) : code,
        formatDate(createdAt),
      )}
      trailing={
        <Badge label={t(`account.invitations.statuses.${status}`)} tone={STATUS_TONES[status]} />
      }
      onPress={() => navigation.navigate('DogDetail', { dogId })}
    />
  );
}

export function SentInviteList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitesQuery = api.useInfiniteQuery('get', '/invites', {}, cursorPagination);
  return (
    <PagedList
      query={invitesQuery}
      errorTitle={t('account.invitations.loadFailed')}
      itemGap={0}
      renderItem={(invite) => <SentInviteRow invite={invite} />}
      emptyState={
        <StateMessage
          title={t('account.invitations.empty')}
          description={t('account.invitations.emptyDescription')}
          action={{ label: t('dogs.title'), onPress: () => navigation.navigate('Dogs') }}
        />
      }
    />
  );
}
