import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListRow, PagedList, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { showErrorToast } from '@/components/modal';
import { api, cursorPagination, type Schemas } from '@/services/api/client';

import { unblockUser } from '../queries';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const blocksQuery = api.useInfiniteQuery('get', '/me/blocks', {}, cursorPagination);
  return (
    <Screen title={t('moderation.blockedUsers')}>
      <PagedList
        query={blocksQuery}
        itemGap={0}
        renderItem={(block) => <BlockedUserRow key={block.id} block={block} />}
        emptyState={
          <StateMessage
            title={t('moderation.noBlockedUsers')}
            description={t('moderation.noBlockedUsersHint')}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ block }: { block: Schemas['BlockResponse'] }): ReactElement {
  const { t } = useTranslation();
  const unblockMutation = useMutation({
    mutationFn: () => unblockUser(block.userId),
    onError: showErrorToast,
  });
  const nickname = block.nickname ?? '';
  return (
    <ListRow
      leading={<Avatar coat="gray" />}
      title={nickname}
      trailing={
        <Button
          label={t('moderation.unblock')}
          accessibilityLabel={t('moderation.unblockName', { name: nickname })}
          variant="secondary"
          size="small"
          isBusy={unblockMutation.isPending}
          onPress={() => unblockMutation.mutate()}
        />
      }
    />
  );
}
