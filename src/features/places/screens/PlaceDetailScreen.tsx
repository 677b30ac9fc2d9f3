import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { PhotoStrip } from '@/features/media/components/PhotoStrip';
import { MedicinePriceSection } from '@/features/medicinePrices/components/MedicinePriceSection';
import { OneLinerSection } from '@/features/oneLiners/components/OneLinerSection';
import { OwnerEntry } from '@/features/owner/components/OwnerEntry';
import { usePlaceViewReport } from '@/features/owner/hooks/usePlaceViewReport';
import { PendingPlaceCard } from '@/features/placeReports/components/PendingPlaceCard';
import { PlaceAccuracyCard } from '@/features/placeReports/components/PlaceAccuracyCard';
import { ReviewSection } from '@/features/reviews/components/ReviewSection';
import { invalidateRoutes } from '@/services/api/queryClient';

import { ConditionChips } from '../components/ConditionChips';
import { PlaceActions } from '../components/PlaceActions';
import { PlaceAdmissionCard } from '../components/PlaceAdmission';
import { PlaceDetailSkeleton } from '../components/PlaceDetailSkeleton';
import { PlaceHeaderActions } from '../components/PlaceHeaderActions';
import { PlaceHeading } from '../components/PlaceHeading';
import { PlaceInformation } from '../components/PlaceInformation';
import { PlaceLocationMap } from '../components/PlaceLocationMap';
import { PlaceSource } from '../components/PlaceSource';
import { usePlaceQuery } from '../queries';
import { isListedPlace } from '../types';

function refreshSections(): Promise<void> {
  return invalidateRoutes(
    '/places/{place_id}',
    '/places/{place_id}/reviews',
    '/places/{place_id}/oneliners',
  );
}

export function PlaceDetailScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { t } = useTranslation();
  const placeQuery = usePlaceQuery(route.params.placeId);
  usePlaceViewReport(route.params.placeId);
  return (
    <ScrollScreen
      headerRight={placeQuery.data && <PlaceHeaderActions place={placeQuery.data} />}
      onRefresh={refreshSections}
    >
      <QueryBoundary
        query={placeQuery}
        skeleton={<PlaceDetailSkeleton />}
        errorTitle={t('places.loadFailed')}
      >
        {(place) => (
          <>
            <PlaceHeading place={place} />
            <PlaceAdmissionCard place={place} />
            <PendingPlaceCard place={place} />
            <ConditionChips place={place} />
            <PlaceActions place={place} />
            <PlaceInformation place={place} fetchedAt={new Date(placeQuery.dataUpdatedAt)} />
            <PhotoStrip urls={place.photoUrls} thumbnailSize={120} />
            <MedicinePriceSection place={place} />
            <ReviewSection place={place} />
            <OneLinerSection place={place} />
            <PlaceLocationMap place={place} />
            {isListedPlace(place) && <PlaceAccuracyCard place={place} />}
            <OwnerEntry place={place} />
            <PlaceSource place={place} />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
