import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, PagedList, StateMessage } from '@/components/common';
import { spacing } from '@/constants';
import { api, cursorPagination } from '@/services/api/client';
import { formatDate } from '@/utils/seoulTime';

import { ReferralCard } from './ReferralCard';

export function ReferralList(): ReactElement {
  const { t } = useTranslation();
  const referralsQuery = api.useInfiniteQuery('get', '/me/referrals', {}, cursorPagination);
  return (
    <PagedList
      query={referralsQuery}
      errorTitle={t('account.invitations.loadFailed')}
      itemGap={0}
      header={
        <View style={styles.header}>
          <ReferralCard />
        </View>
      }
      renderItem={({ nickname, createdAt }, index) => (
        <ListRow
          leading={<Avatar coat={index % 2 === 0 ? 'tan' : 'gray'} />}
          title={nickname}
          description={t('referrals.joined', { date: formatDate(createdAt) })}
        />
      )}
      emptyState={
        <StateMessage title={t('referrals.empty')} description={t('referrals.emptyDescription')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
});
