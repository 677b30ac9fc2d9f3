import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow } from '@/components/common';
import { spacing } from '@/constants';
import { isListedPlace, type PlaceDetail } from '@/features/places/types';

/** On the place detail, leads its owner to the dashboard and anybody else to the claim form. */
export function OwnerEntry({ place }: { place: PlaceDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!place.isOwner && !isListedPlace(place)) return null;
  const claimKind = place.isOwnerVerified ? 'takeover' : 'claim';
  const kind = place.isOwner ? 'manage' : claimKind;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="storefront"
        title={t(`owner.entry.${kind}.title`)}
        description={t(`owner.entry.${kind}.description`)}
        onPress={() =>
          navigation.navigate(place.isOwner ? 'Shop' : 'ClaimShop', { placeId: place.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
