import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { spacing } from '@/constants';

import { formatCategoryAndRegion } from '../placeFormat';
import type { PlaceDetail } from '../types';
import { BusinessStatusText } from './BusinessStatusText';
import { CategoryDisc } from './CategoryDisc';
import { PlaceBadges } from './PlaceBadges';
import { PlaceName } from './PlaceName';
import { PlaceRating } from './PlaceRating';

export function PlaceHeading({ place }: { place: PlaceDetail }): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <CategoryDisc category={place.category} size={64} />
        <View style={styles.texts}>
          <PlaceName place={place} variant="title" isHeading />
          <Text variant="bodySmall" color="textSecondary">
            {formatCategoryAndRegion(place)}
          </Text>
        </View>
      </View>
      <View style={styles.statusRow}>
        <BusinessStatusText place={place} />
        <View style={[styles.statusRow, styles.badges]}>
          <PlaceRating place={place} />
          <PlaceBadges place={place} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  badges: { flexShrink: 1 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
