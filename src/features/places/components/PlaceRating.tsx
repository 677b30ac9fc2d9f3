import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/common';

import type { PlaceSummary } from '../types';

/** Renders nothing for a place without reviews. */
export function PlaceRating({ place }: { place: PlaceSummary }): ReactElement | null {
  const { t } = useTranslation();
  if (place.rating === null) return null;
  const rating = place.rating.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={t('places.rating', { rating, count: place.reviewCount })}
      style={styles.row}
    >
      <Icon name="star" size={14} color="star" />
      <Text variant="bodySmall" weight="bold">
        {rating}
      </Text>
      <Text variant="bodySmall" color="textSecondary">{`(${place.reviewCount})`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
