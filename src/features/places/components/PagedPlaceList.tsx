import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { PagedList } from '@/components/common';
import { useUserLocation } from '@/features/map/hooks/useUserLocation';

import type { PlaceSummary } from '../types';
import { PlaceRow } from './PlaceRow';

type PagedPlaceListProps = Pick<
  ComponentProps<typeof PagedList<PlaceSummary>>,
  'query' | 'emptyState' | 'header' | 'errorTitle'
>;

/** Each row shows the distance from the user, and opens the place's detail. */
export function PagedPlaceList(listProps: PagedPlaceListProps): ReactElement {
  const navigation = useNavigation();
  const { coordinate } = useUserLocation();
  return (
    <PagedList
      {...listProps}
      itemGap={0}
      renderItem={(place) => (
        <PlaceRow
          place={place}
          origin={coordinate}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        />
      )}
    />
  );
}
