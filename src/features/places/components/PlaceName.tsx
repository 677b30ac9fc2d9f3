import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { typography, type TextVariant } from '@/constants';

import type { PlaceSummary } from '../types';

type PlaceNameProps = {
  place: PlaceSummary;
  variant: TextVariant;
  isHeading?: boolean;
  numberOfLines?: number;
};

/** The name, with the blue check of a verified owner. */
export function PlaceName({
  place,
  variant,
  isHeading = false,
  numberOfLines,
}: PlaceNameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text
        role={isHeading ? 'heading' : undefined}
        variant={variant}
        numberOfLines={numberOfLines}
        style={styles.name}
      >
        {place.name}
      </Text>
      {place.isOwnerVerified && (
        <View accessible role="img" aria-label={t('places.badges.ownerVerified')}>
          <Icon name="check-decagram" color="primary" size={typography[variant].fontSize} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  name: { flexShrink: 1 },
});
