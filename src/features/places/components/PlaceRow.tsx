import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { colors, spacing } from '@/constants';
import type { Coordinate } from '@/utils/mercator';

import { formatCategoryAndRegion, formatProximity } from '../placeFormat';
import type { PlaceSummary } from '../types';
import { BusinessStatusText } from './BusinessStatusText';
import { CategoryDisc } from './CategoryDisc';
import { PlaceAdmissionLine } from './PlaceAdmissionLine';
import { PlaceStatusBadge } from './PlaceBadges';
import { PlaceName } from './PlaceName';
import { PlaceRating } from './PlaceRating';

type PlaceRowProps = {
  place: PlaceSummary;
  /** The point that the distance is measured from. */
  origin?: Coordinate | null;
  onPress: () => void;
};

export function PlaceRow({ place, origin, onPress }: PlaceRowProps): ReactElement {
  return (
    <Touchable testID="place-row" onPress={() => onPress()} style={styles.row}>
      <CategoryDisc category={place.category} size={44} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <PlaceName place={place} variant="cardTitle" numberOfLines={2} />
          <PlaceStatusBadge place={place} />
          <PlaceRating place={place} />
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {formatCategoryAndRegion(place)}
        </Text>
        <BusinessStatusText place={place} suffix={formatProximity(place, origin)} />
        <PlaceAdmissionLine place={place} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
