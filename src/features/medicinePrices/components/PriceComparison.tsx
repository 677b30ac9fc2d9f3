import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, QueryBoundary, SectionHeading, Text, Touchable } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import type { PlaceDetail } from '@/features/places/types';
import type { Schemas } from '@/services/api/client';
import { formatDistance } from '@/utils/distance';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatKrw } from '@/utils/money';

import { useComparisonQuery, type PriceGroup } from '../queries';

type PharmacyPrice = Schemas['PharmacyPrice'];

function PharmacyBars({
  currentPharmacy,
  nearbyPharmacies,
}: {
  currentPharmacy: PharmacyPrice;
  nearbyPharmacies: PharmacyPrice[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pharmacies = sortBy([currentPharmacy, ...nearbyPharmacies], 'medianUnitPrice');
  const unitPrices = pharmacies.map((pharmacy) => pharmacy.medianUnitPrice);
  const highestPrice = Math.max(...unitPrices, 1);
  return (
    <Card style={styles.card}>
      {pharmacies.map((pharmacy) => {
        const { placeId, medianUnitPrice, distanceMeters } = pharmacy;
        const isCurrent = pharmacy === currentPharmacy;
        return (
          <Touchable
            key={placeId}
            testID="pharmacy-price"
            disabled={isCurrent}
            onPress={() => navigation.navigate('PlaceDetail', { placeId })}
            style={styles.pharmacy}
          >
            <View style={styles.titleRow}>
              <View style={styles.name}>
                <Text variant="label">{pharmacy.placeName}</Text>
                {medianUnitPrice === unitPrices[0] && (
                  <Badge label={t('medicinePrices.comparison.lowest')} tone="success" />
                )}
              </View>
              <Text variant="button">{formatKrw(medianUnitPrice)}</Text>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  isCurrent && styles.currentBar,
                  { width: `${(medianUnitPrice / highestPrice) * 100}%` },
                ]}
              />
            </View>
            <Text variant="caption" color="textSecondary">
              {joinMetadata(
                isCurrent && t('medicinePrices.comparison.thisPharmacy'),
                distanceMeters !== null && formatDistance(distanceMeters),
                t('medicinePrices.priceCount', { count: pharmacy.priceCount }),
              )}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

type PriceComparisonProps = { place: PlaceDetail; group: PriceGroup };

/** The unit median of `group` beside those of the pharmacies around `place`. */
export function PriceComparison({ place, group }: PriceComparisonProps): ReactElement {
  const { t } = useTranslation();
  const comparisonQuery = useComparisonQuery({ placeId: place.id, ...group });
  const currentPharmacy: PharmacyPrice = {
    placeId: place.id,
    placeName: place.name,
    distanceMeters: null,
    medianUnitPrice: group.medianUnitPrice,
    priceCount: group.n,
  };
  return (
    <View>
      <SectionHeading title={t('medicinePrices.comparison.title')} />
      <QueryBoundary query={comparisonQuery} isCompact>
        {({ items, radiusMeters }) =>
          items.length > 0 ? (
            <PharmacyBars currentPharmacy={currentPharmacy} nearbyPharmacies={items} />
          ) : (
            <Text variant="bodySmall" color="textSecondary">
              {t('medicinePrices.comparison.empty', { radius: formatDistance(radiusMeters) })}
            </Text>
          )
        }
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  pharmacy: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  track: { height: 10, borderRadius: radii.full, backgroundColor: colors.page },
  bar: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primaryFill },
  currentBar: { backgroundColor: colors.primary },
});
