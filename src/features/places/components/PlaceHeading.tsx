import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { spacing } from '@/constants';
import { joinMetadata } from '@/utils/joinMetadata';

import type { PlaceDetail } from '../types';
import { CategoryDisc } from './CategoryDisc';
import { PlaceBadges } from './PlaceBadges';
import { PlaceName } from './PlaceName';
import { PlaceRating } from './PlaceRating';

export function PlaceHeading({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <CategoryDisc category={place.category} size={64} />
      <View style={styles.texts}>
        <PlaceName place={place} variant="title" isHeading />
        <View style={styles.metadata}>
          <Text variant="bodySmall" color="textSecondary">
            {joinMetadata(t(`places.categories.${place.category}`), place.regionLabel)}
          </Text>
          <PlaceBadges place={place} />
          <PlaceRating place={place} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
