import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { usePullToRefresh } from '@/components/common';
import { colors, spacing } from '@/constants';

import { Screen, type ScreenProps } from './Screen';

type ScrollScreenProps = ScreenProps & { onRefresh?: () => Promise<unknown> };

/** A `Screen` whose children scroll, inside the gutter and 16 pt apart. */
export function ScrollScreen({
  children,
  onRefresh,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={
          onRefresh && (
            <RefreshControl
              {...refreshProps}
              tintColor={colors.primary}
              colors={[colors.primary]}
            />
          )
        }
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
