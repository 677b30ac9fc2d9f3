import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedTabs } from '@/components/common';
import { Screen } from '@/components/layout';
import { spacing } from '@/constants';
import { ReferralList } from '@/features/referrals/components/ReferralList';

import { SentInviteList } from '../components/SentInviteList';

const KINDS = ['friends', 'careTeam'] as const;

export function SentInvitationsScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('friends');
  return (
    <Screen title={t('account.invitations.title')}>
      <View style={styles.tabs}>
        <SegmentedTabs
          options={KINDS.map((value) => ({ value, label: t(`account.invitations.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      {kind === 'friends' ? <ReferralList /> : <SentInviteList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
