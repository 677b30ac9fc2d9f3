import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { ScrollScreen } from '@/components/layout';

import { HomeAreaPicker } from '../components/HomeAreaPicker';

export function HomeAreaScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen title={t('homeArea.title')}>
      <Text color="textSecondary">{t('homeArea.description')}</Text>
      <HomeAreaPicker onSaved={navigation.goBack} />
    </ScrollScreen>
  );
}
