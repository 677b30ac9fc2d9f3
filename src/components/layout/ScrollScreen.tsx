import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';

import { usePullToRefresh } from '@/components/common';
import { colors } from '@/constants';

import { Screen, type ScreenProps } from './Screen';
import { scrollContentStyle } from './scrollContentStyle';

const SCROLL_EVENT_INTERVAL_MS = 100;

type ScrollScreenProps = ScreenProps &
  Pick<ScrollViewProps, 'onScroll'> & { onRefresh?: () => Promise<unknown> };

/** A `Screen` whose children scroll, inside the gutter and 16 pt apart. */
export function ScrollScreen({
  children,
  onRefresh,
  onScroll,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        contentContainerStyle={scrollContentStyle}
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
