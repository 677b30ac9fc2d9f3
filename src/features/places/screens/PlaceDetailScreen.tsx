import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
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
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { invalidateRoutes } from '@/services/api/queryClient';

import { ConditionChips } from '../components/ConditionChips';
import { PlaceActions } from '../components/PlaceActions';
import { PlaceAdmissionCard } from '../components/PlaceAdmissionCard';
import { PlaceDetailSkeleton } from '../components/PlaceDetailSkeleton';
import { PlaceHeaderActions } from '../components/PlaceHeaderActions';
import { PlaceHeaderName } from '../components/PlaceHeaderName';
import { PlaceHeading } from '../components/PlaceHeading';
import { PlaceInformation } from '../components/PlaceInformation';
import { PlaceLocationMap } from '../components/PlaceLocationMap';
import { PlaceSource } from '../components/PlaceSource';
import { formatLastConfirmation } from '../placeFormat';
import { usePlaceQuery } from '../queries';
import { isListedPlace } from '../types';

/** Past this offset the name has scrolled out of view, so the header shows it. */
const NAME_SCROLL_OFFSET = 48;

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
  const [isNameHidden, setIsNameHidden] = useState(false);
  const currentTime = useCurrentTime();
  usePlaceViewReport(route.params.placeId);
  return (
    <ScrollScreen
      title={isNameHidden && placeQuery.data && <PlaceHeaderName name={placeQuery.data.name} />}
      onScroll={({ nativeEvent }) =>
        setIsNameHidden(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
      }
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
            <PlaceAdmissionCard place={place} note={formatLastConfirmation(place, currentTime)} />
            <ConditionChips place={place} />
            <PlaceActions place={place} />
            <PendingPlaceCard place={place} />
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
