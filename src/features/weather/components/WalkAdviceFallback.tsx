import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  IconButton,
  ListRow,
  Skeleton,
  SkeletonGroup,
  type QueryState,
} from '@/components/common';
import { radii, spacing } from '@/constants';

import type { Forecast } from '../forecast';

/** The walk advice's loading, offline, error and empty states. One row keeps the log in view. */
export function WalkAdviceFallback({ query }: { query: QueryState<Forecast> }): ReactElement {
  const { t } = useTranslation();
  const { data, error, fetchStatus, refetch } = query;
  const isOffline = fetchStatus === 'paused';
  if (!data && !isOffline && (!error || fetchStatus === 'fetching')) {
    return (
      <SkeletonGroup>
        <Skeleton height={188} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <ListRow
        icon={isOffline ? 'cloud-offline' : 'partly-sunny'}
        title={t(data ? 'weather.noForecast' : 'weather.errorTitle')}
        description={t(isOffline ? 'weather.offlineDescription' : 'weather.noForecastDescription')}
        trailing={
          !isOffline && (
            <IconButton
              icon="refresh"
              color="primary"
              label={t('common.retry')}
              onPress={refetch}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingRight: spacing.sm },
});
