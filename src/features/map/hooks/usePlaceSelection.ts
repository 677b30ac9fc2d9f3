import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBack } from '@/components/modal';
import { prefetchPlace } from '@/features/places/queries';
import type { PlaceSummary } from '@/features/places/types';
import { getDistanceMeters } from '@/utils/distance';

/** Markers this close cover each other at every zoom. */
const SAME_SPOT_METERS = 3;

type PlaceSelection = {
  /** The place of the popup. */
  selectedPlace: PlaceSummary | undefined;
  /** The places of the list that opens instead when several share the tapped spot. */
  sameSpotPlaces: PlaceSummary[];
  selectPlace: (place: PlaceSummary) => void;
  clearSelection: () => void;
};

export function usePlaceSelection(
  initialPlace: PlaceSummary | undefined,
  places: PlaceSummary[] = [],
): PlaceSelection {
  const [selection, setSelection] = useState(initialPlace ? [initialPlace] : []);
  const clearSelection = (): void => setSelection([]);
  const currentSelection = selection.map(
    (place) => places.find(({ id }) => id === place.id) ?? place,
  );
  useAndroidBack(useIsFocused() && selection.length === 1, clearSelection);

  function selectPlace(tappedPlace: PlaceSummary): void {
    const neighbors = places.filter(
      (place) =>
        place.id !== tappedPlace.id && getDistanceMeters(place, tappedPlace) <= SAME_SPOT_METERS,
    );
    setSelection([tappedPlace, ...neighbors]);
    if (neighbors.length === 0) prefetchPlace(tappedPlace.id);
  }

  return {
    selectedPlace: selection.length === 1 ? currentSelection[0] : undefined,
    sameSpotPlaces: selection.length > 1 ? currentSelection : [],
    selectPlace,
    clearSelection,
  };
}
