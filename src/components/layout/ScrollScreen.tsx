import type { ReactElement } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { usePullToRefresh } from '@/components/common';
import { colors } from '@/constants';

import { Screen, type ScreenProps } from './Screen';
import { scrollContentStyle } from './scrollContentStyle';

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
