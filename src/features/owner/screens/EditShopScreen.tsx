import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/common';
import { ScrollScreen } from '@/components/layout';

import { ShopForm } from '../components/ShopForm';
import { useEditablePlaceQuery } from '../queries';

export function EditShopScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { t } = useTranslation();
  const placeQuery = useEditablePlaceQuery(route.params.placeId);
  if (placeQuery.data) return <ShopForm place={placeQuery.data} />;
  return (
    <ScrollScreen title={t('owner.edit.title')}>
      <QueryBoundary query={placeQuery} errorTitle={t('places.loadFailed')}>
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}
