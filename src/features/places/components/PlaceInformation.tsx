import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/components/common';
import { showToast } from '@/components/modal';
import { spacing } from '@/constants';
import { useUserLocation } from '@/features/map/hooks/useUserLocation';

import { formatProximity } from '../placeFormat';
import type { PlaceDetail } from '../types';
import { InformationRow } from './InformationRow';
import { PlaceHours } from './PlaceHours';

type PlaceInformationProps = { place: PlaceDetail; fetchedAt: Date };

export function PlaceInformation({ place, fetchedAt }: PlaceInformationProps): ReactElement {
  const { t } = useTranslation();
  const proximity = formatProximity(place, useUserLocation().coordinate);
  const address = place.address || place.regionLabel;

  async function copyAddress(): Promise<void> {
    await setStringAsync(address);
    showToast(t('common.copied'));
  }

  return (
    <Card style={styles.card}>
      <PlaceHours place={place} fetchedAt={fetchedAt} />
      <InformationRow
        icon="location-outline"
        trailing={
          <Button
            label={t('common.copy')}
            accessibilityLabel={t('places.actions.copyAddress')}
            variant="text"
            size="small"
            onPress={() => void copyAddress()}
            style={styles.copyButton}
          />
        }
      >
        <Text variant="bodySmall">{address}</Text>
        {proximity && (
          <Text variant="caption" color="textSecondary">
            {proximity}
          </Text>
        )}
      </InformationRow>
      {place.phone ? (
        <InformationRow icon="call-outline">
          <Text selectable variant="bodySmall">
            {place.phone}
          </Text>
        </InformationRow>
      ) : null}
      <InformationRow icon="car-outline">
        <Text variant="bodySmall" color={place.parking === 'unknown' ? 'textSecondary' : 'text'}>
          {t(`places.parking.${place.parking}`)}
        </Text>
      </InformationRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  copyButton: { marginRight: -spacing.sm },
});
