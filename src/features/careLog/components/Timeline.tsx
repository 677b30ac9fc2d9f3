import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import {
  QueryBoundary,
  StateMessage,
  usePullToRefresh,
  type QueryState,
} from '@/components/common';
import { colors, spacing } from '@/constants';
import type { Dog } from '@/features/dogs/queries';

import type { TimelineEntry } from '../logView';
import { refetchLogScreen, type LogDay } from '../queries';
import { TimelineRow } from './TimelineRow';

// Few days have more entries, so most are drawn in one pass.
const INITIAL_ROW_COUNT = 20;

type TimelineProps = {
  entries: TimelineEntry[];
  dogs: Dog[];
  logQuery: QueryState<LogDay>;
  isToday: boolean;
  /** Scrolls with the entries, above them. */
  children: ReactNode;
};

/** Queued entries show even while the day's stored entries cannot be loaded. */
export function Timeline({
  entries,
  dogs,
  logQuery,
  isToday,
  children,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(refetchLogScreen);
  return (
    <FlatList
      data={entries}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={({ item: entry }) => (
        <TimelineRow
          entry={entry}
          dogName={dogs.find(({ id }) => id === entry.dogId)?.name ?? ''}
        />
      )}
      refreshControl={
        <RefreshControl {...refreshProps} tintColor={colors.primary} colors={[colors.primary]} />
      }
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={
        <QueryBoundary query={logQuery} errorTitle={t('careLog.loadFailed')} isCompact>
          {() =>
            entries.length === 0 && (
              <StateMessage
                title={t(isToday ? 'careLog.empty.today' : 'careLog.empty.past')}
                description={t('careLog.empty.description')}
                isCompact
              />
            )
          }
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
