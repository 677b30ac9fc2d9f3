import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { useProfile } from '@/providers/ProfileProvider';

/** Renders nothing once the user has a home area. */
export function HomeAreaBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeArea } = useProfile();
  if (homeArea) return null;
  return (
    <Banner
      icon="location"
      message={t('notifications.missingHomeArea.message')}
      action={{
        label: t('notifications.missingHomeArea.action'),
        onPress: () => navigation.navigate('HomeArea'),
      }}
    />
  );
}
