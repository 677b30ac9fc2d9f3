import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

type OfflineBannerProps = { message?: string; style?: StyleProp<ViewStyle> };

/** Renders nothing while the device is online. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={message ?? t('components.offlineBanner')}
      style={style}
    />
  );
}
