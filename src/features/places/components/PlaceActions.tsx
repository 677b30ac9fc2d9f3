import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReviewActionButton } from '@/features/reviews/components/ReviewActionButton';
import { VisitActionButton } from '@/features/visits/components/VisitActionButton';

import { dialPhoneNumber, openDirections } from '../externalLinks';
import type { PlaceDetail } from '../types';
import { PlaceActionButton } from './PlaceActionButton';

export function PlaceActions({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const { phone } = place;
  return (
    <View style={styles.row}>
      {phone ? (
        <PlaceActionButton
          icon="call-outline"
          label={t('places.actions.call')}
          onPress={() => dialPhoneNumber(phone)}
        />
      ) : null}
      <PlaceActionButton
        icon="navigate-outline"
        label={t('places.actions.directions')}
        onPress={() => openDirections(place)}
      />
      <VisitActionButton place={place} />
      <ReviewActionButton place={place} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
