import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/common';
import { radii, spacing } from '@/constants';

import { counterTypes } from '../entryTypes';

export function LogSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.counters}>
        {counterTypes.map((type) => (
          <View key={type} style={styles.counter}>
            <Skeleton height={108} radius={radii.card} />
          </View>
        ))}
      </View>
      <Skeleton height={140} radius={radii.card} />
      <Skeleton height={112} radius={radii.card} />
      <Skeleton height={20} width="30%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', gap: spacing.sm },
  counter: { flex: 1 },
});
