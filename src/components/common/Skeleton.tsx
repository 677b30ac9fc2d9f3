import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, radii, spacing } from '@/constants';

type SkeletonProps = { height: number; width?: DimensionValue; radius?: number };

export function Skeleton({
  height,
  width = '100%',
  radius = spacing.sm,
}: SkeletonProps): ReactElement {
  return <View style={[styles.block, { height, width, borderRadius: radius }]} />;
}

type SkeletonGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Announces its skeleton blocks as one loading indicator. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style]}
    >
      {children}
    </View>
  );
}

type SkeletonListProps = { shape?: 'row' | 'card'; count?: number };

export function SkeletonList({ shape = 'row', count = 5 }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) =>
        shape === 'card' ? (
          <Skeleton key={index} height={104} radius={radii.card} />
        ) : (
          <View key={index} style={styles.row}>
            <Skeleton height={44} width={44} radius={radii.full} />
            <View style={styles.lines}>
              <Skeleton height={16} width="55%" />
              <Skeleton height={12} width="80%" />
            </View>
          </View>
        ),
      )}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.cardBorder },
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
