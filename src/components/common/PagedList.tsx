import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, sizes, spacing } from '@/constants';

import { Button } from './Button';
import { QueryBoundary, type QueryState } from './QueryBoundary';
import { usePullToRefresh } from './usePullToRefresh';

type PagedQuery<Item> = QueryState<{ pages: { items: Item[] }[] }> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
};

type PagedListProps<Item> = {
  /** A `useInfiniteQuery` result whose pages are `{items, nextCursor}`. */
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  skeleton?: ReactElement;
  errorTitle?: string;
  itemGap?: number;
  /** Pages are loaded until this item appears, and the list then scrolls to it once. */
  scrollTargetId?: string;
};

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton,
  errorTitle,
  itemGap = spacing.md,
  scrollTargetId,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(query.refetch);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function requestNextPage(): void {
    if (query.hasNextPage && query.fetchStatus === 'idle') void query.fetchNextPage();
  }

  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Item>>(null);
  const targetIndex = items.findIndex((item) => item.id === scrollTargetId);
  const isTargetLoaded = targetIndex >= 0;
  useEffect(() => {
    if (scrollTargetId && !isTargetLoaded && !query.isFetchNextPageError) requestNextPage();
  });
  const scrollToTarget = useEffectEvent(() =>
    listRef.current?.scrollToIndex({
      index: targetIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    }),
  );
  useEffect(() => {
    if (isTargetLoaded) void scrollToTarget();
  }, [scrollTargetId, isTargetLoaded]);

  return (
    <FlashList
      ref={listRef}
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: itemGap }}>{renderItem(item, index)}</View>
      )}
      onEndReached={requestNextPage}
      // The default would keep a newly prepended item scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={skeleton} errorTitle={errorTitle}>
          {() => emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />
          )}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Button label={t('common.retry')} variant="text" onPress={requestNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  // Tall enough for the last item to scroll clear of a FloatingButton.
  footer: { minHeight: sizes.floatingButton + spacing.xl, justifyContent: 'center' },
});
