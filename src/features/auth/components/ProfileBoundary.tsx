import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Avatar, QueryBoundary } from '@/components/common';
import { colors, spacing } from '@/constants';
import { ProfileProvider } from '@/providers/ProfileProvider';

import { profileQueryOptions } from '../queries';

/** Renders `children` once the profile is available, from the cache or the server. */
export function ProfileBoundary({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useQuery(profileQueryOptions);
  return (
    <View style={styles.container}>
      <QueryBoundary
        query={profileQuery}
        errorTitle={t('auth.profileError')}
        skeleton={
          <View style={styles.loading}>
            <Avatar size={104} />
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          </View>
        }
      >
        {(profile) => <ProfileProvider profile={profile}>{children}</ProfileProvider>}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.page },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
