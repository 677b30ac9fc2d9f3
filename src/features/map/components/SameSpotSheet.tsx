import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/modal';
import { PlaceRow } from '@/features/places/components/PlaceRow';
import type { PlaceSummary } from '@/features/places/types';

type SameSpotSheetProps = {
  places: PlaceSummary[];
  onSelect: (placeId: string) => void;
  onClose: () => void;
};

/** Lists the places whose markers cover each other. It is open while `places` is not empty. */
export function SameSpotSheet({ places, onSelect, onClose }: SameSpotSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectPlace(placeId: string): void {
    onClose();
    onSelect(placeId);
  }

  return (
    <Sheet
      isVisible={places.length > 0}
      title={t('map.sameSpot', { count: places.length })}
      onClose={onClose}
    >
      <View>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} onPress={() => selectPlace(place.id)} />
        ))}
      </View>
    </Sheet>
  );
}
