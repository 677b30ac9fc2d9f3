import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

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
};

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton,
  errorTitle,
  itemGap = spacing.md,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(query.refetch);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadNextPage(): void {
    if (query.hasNextPage && query.fetchStatus === 'idle') void query.fetchNextPage();
  }

  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: itemGap }}>{renderItem(item, index)}</View>
      )}
      onEndReached={loadNextPage}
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
            <Button label={t('common.retry')} variant="text" onPress={loadNextPage} />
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
