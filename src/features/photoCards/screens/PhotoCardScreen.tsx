import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryBoundary, Skeleton, SkeletonGroup } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { radii } from '@/constants';
import { api } from '@/services/api/client';

import { CARD_ASPECT_RATIO } from '../captureCard';
import { PhotoCardEditor } from '../components/PhotoCardEditor';
import { usePreviewWidth } from '../usePreviewWidth';

type PhotoCardScreenProps = StaticScreenProps<{ dogId: string; placeId: string }>;

export function PhotoCardScreen({ route }: PhotoCardScreenProps): ReactElement {
  const { t } = useTranslation();
  const { dogId, placeId } = route.params;
  const width = usePreviewWidth();
  const cardQuery = api.useQuery('get', '/photo-cards/{dog_id}/{place_id}', {
    params: { path: { dog_id: dogId, place_id: placeId } },
  });

  if (cardQuery.data) return <PhotoCardEditor key={dogId + placeId} card={cardQuery.data} />;
  return (
    <ScrollScreen title={t('photoCards.title')}>
      <QueryBoundary
        query={cardQuery}
        errorTitle={t('photoCards.loadFailed')}
        skeleton={
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton width={width} height={width / CARD_ASPECT_RATIO} radius={radii.card} />
            <Skeleton width={width} height={12} />
          </SkeletonGroup>
        }
      >
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center' },
});
