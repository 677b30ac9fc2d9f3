import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/common';

type NoForecastMessageProps = { onRetry: () => void; isCompact?: boolean };

export function NoForecastMessage({ onRetry, isCompact }: NoForecastMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      title={t('weather.noForecast')}
      description={t('weather.noForecastDescription')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
