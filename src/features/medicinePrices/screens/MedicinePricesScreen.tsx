import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, PagedList, SectionHeading, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { spacing } from '@/constants';
import { PlaceLine } from '@/features/places/components/PlaceLine';
import { usePlaceQuery } from '@/features/places/queries';
import { invalidateRoutes } from '@/services/api/queryClient';

import { PriceComparison } from '../components/PriceComparison';
import { PriceRow } from '../components/PriceRow';
import { PriceSummaryCard } from '../components/PriceSummaryCard';
import { isSameMedicine } from '../priceFormat';
import { usePricesQuery, type PriceGroupKey } from '../queries';

/** One medicine and weight band at one pharmacy: its medians, its neighbours and each price. */
export function MedicinePricesScreen({ route }: StaticScreenProps<PriceGroupKey>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { placeId, medicine, weightBand } = route.params;
  const { data: place } = usePlaceQuery(placeId);
  const pricesQuery = usePricesQuery(route.params);
  const group = place?.medicinePrices.find(
    (other) => other.weightBand === weightBand && isSameMedicine(other.medicine, medicine),
  );
  const addAction = {
    label: t('medicinePrices.add'),
    onPress: () => navigation.navigate('MedicinePriceEditor', route.params),
  };

  function refetchAll(): Promise<unknown> {
    void invalidateRoutes('/places/{place_id}', '/places/{place_id}/medicine-prices/nearby');
    return pricesQuery.refetch();
  }

  return (
    <Screen title={medicine} headerRight={<IconButton icon="add" {...addAction} />}>
      <PagedList
        query={{ ...pricesQuery, refetch: refetchAll }}
        header={
          place &&
          group && (
            <View style={styles.header}>
              <PlaceLine placeId={placeId} />
              <PriceSummaryCard group={group} />
              <PriceComparison place={place} group={group} />
              <SectionHeading title={t('medicinePrices.individualTitle')} />
            </View>
          )
        }
        renderItem={(price) => <PriceRow price={price} />}
        itemGap={0}
        errorTitle={t('medicinePrices.loadFailed')}
        emptyState={<StateMessage title={t('medicinePrices.empty')} action={addAction} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
