import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

/** Renders nothing while the device is online. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner icon="cloud-offline-outline" message={t('components.offlineBanner')} style={style} />
  );
}
