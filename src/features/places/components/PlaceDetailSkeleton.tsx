import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/common';
import { radii, spacing } from '@/constants';

export function PlaceDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.sections}>
      <View style={styles.heading}>
        <Skeleton width={64} height={64} radius={radii.full} />
        <View style={styles.lines}>
          <Skeleton width="60%" height={24} />
          <Skeleton width="85%" height={14} />
        </View>
      </View>
      <Skeleton width="70%" height={18} />
      <Skeleton height={68} radius={radii.card} />
      <Skeleton width="80%" height={24} radius={radii.full} />
      <View style={styles.actions}>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} width={48} height={48} radius={radii.full} />
        ))}
      </View>
      <Skeleton height={160} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-around' },
});
