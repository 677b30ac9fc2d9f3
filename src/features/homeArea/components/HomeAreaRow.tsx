import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { useProfile } from '@/providers/ProfileProvider';

import { formatRegionName } from '../regionNames';

export function HomeAreaRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeRegion } = useProfile();
  return (
    <ListRow
      icon="home"
      title={t('homeArea.title')}
      description={homeRegion ? formatRegionName(homeRegion) : t('homeArea.notSet')}
      onPress={() => navigation.navigate('HomeArea')}
    />
  );
}
