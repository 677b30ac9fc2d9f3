import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/common';
import { spacing } from '@/constants';
import { BusinessStatusText } from '@/features/places/components/BusinessStatusText';
import { PlaceAdmissionCard } from '@/features/places/components/PlaceAdmissionCard';
import { PlaceBadges } from '@/features/places/components/PlaceBadges';
import { PlaceName } from '@/features/places/components/PlaceName';
import { PlaceRating } from '@/features/places/components/PlaceRating';
import { formatIndoorAndLeash } from '@/features/places/conditions';
import { openDirections } from '@/features/places/externalLinks';
import { formatProximity } from '@/features/places/placeFormat';
import type { PlaceSummary } from '@/features/places/types';
import { useAdmission } from '@/features/places/useAdmission';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { useUserLocation } from '../hooks/useUserLocation';
import { hasRoomBesidePopup } from '../popupLayout';
import { SwipePanel } from './SwipePanel';

type PlacePopupProps = { place: PlaceSummary; onOpenDetail: () => void; onClose: () => void };

export function PlacePopup({ place, onOpenDetail, onClose }: PlacePopupProps): ReactElement {
  const { t } = useTranslation();
  const { coordinate } = useUserLocation();
  const { height: windowHeight } = useWindowDimensions();
  // The popup takes no focus, so a screen reader would not notice it.
  useAnnouncement(`${place.name}, ${useAdmission(place).title}`);
  return (
    <SwipePanel label={place.name} onSwipeDown={onClose} onSwipeUp={onOpenDetail}>
      <View style={styles.heading}>
        <View style={styles.row}>
          <View style={styles.name}>
            <PlaceName place={place} variant="header" numberOfLines={2} isHeading />
          </View>
          <PlaceBadges place={place} />
        </View>
        <View style={[styles.row, styles.wrapping]}>
          <BusinessStatusText place={place} suffix={formatProximity(place, coordinate)} />
          <PlaceRating place={place} />
        </View>
      </View>
      <PlaceAdmissionCard
        place={place}
        note={formatIndoorAndLeash(place)}
        policyLineLimit={2}
        hasDogSwitcher={hasRoomBesidePopup(windowHeight)}
      />
      <View style={styles.row}>
        <Button
          label={t('places.actions.directions')}
          icon="navigate-outline"
          variant="secondary"
          size="medium"
          onPress={() => openDirections(place)}
          style={styles.button}
        />
        <Button
          label={t('map.viewDetail')}
          size="medium"
          onPress={onOpenDetail}
          style={styles.button}
        />
      </View>
    </SwipePanel>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  name: { flex: 1 },
  button: { flex: 1 },
});
