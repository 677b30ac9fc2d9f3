import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceActionButton } from '@/features/places/components/PlaceActionButton';
import { isListedPlace, type PlaceSummary } from '@/features/places/types';

import { VisitSheet } from './VisitSheet';

export function VisitActionButton({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PlaceActionButton
        icon="paw-outline"
        label={t('visits.action')}
        isDisabled={!isListedPlace(place)}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <VisitSheet placeId={place.id} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
