import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components/common';
import { spacing, type Tone } from '@/constants';
import { CategoryDisc } from '@/features/places/components/CategoryDisc';
import { PlaceStatusBadge } from '@/features/places/components/PlaceBadges';
import { PlaceName } from '@/features/places/components/PlaceName';
import { PlaceRating } from '@/features/places/components/PlaceRating';
import { isListedPlace } from '@/features/places/types';
import { joinMetadata } from '@/utils/joinMetadata';

import type { Shop } from '../queries';

const STATUS_TONES: Record<Shop['claim']['status'], Tone> = {
  pending: 'cream',
  approved: 'primary',
  rejected: 'danger',
  revoked: 'danger',
};

export function ShopCard({ shop, onPress }: { shop: Shop; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { place, claim } = shop;
  return (
    <Card onPress={onPress} style={styles.card}>
      <CategoryDisc category={place.category} size={52} />
      <View style={styles.texts}>
        <PlaceName place={place} variant="cardTitle" numberOfLines={2} />
        <Text variant="bodySmall" color="textSecondary">
          {joinMetadata(t(`places.categories.${place.category}`), place.regionLabel)}
        </Text>
        <View style={styles.badges}>
          <Badge label={t(`owner.statuses.${claim.status}`)} tone={STATUS_TONES[claim.status]} />
          {!isListedPlace(place) && <PlaceStatusBadge place={place} />}
          <PlaceRating place={place} />
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
