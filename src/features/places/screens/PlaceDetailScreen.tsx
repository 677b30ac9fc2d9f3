import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common';
import { ScrollScreen } from '@/components/layout';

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

export function PlaceDetailScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { t } = useTranslation();
  const placeQuery = usePlaceQuery(route.params.placeId);
  return (
    <ScrollScreen
      headerRight={placeQuery.data && <PlaceHeaderActions place={placeQuery.data} />}
      onRefresh={placeQuery.refetch}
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
            <ConditionChips place={place} />
            <PlaceActions place={place} />
            <PlaceInformation place={place} fetchedAt={new Date(placeQuery.dataUpdatedAt)} />
            <PlaceLocationMap place={place} />
            <PlaceSource place={place} />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
