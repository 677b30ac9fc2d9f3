import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';

import { formatHour } from './formatting';

const MAX_CLOSE_SPREAD_DEGREES = 3;

export function describeAgreement(agreement: Schemas['SourceAgreement']): {
  title: string;
  sentence: string;
} {
  if (agreement.precipitationTime) {
    return {
      title: i18n.t('weather.comparison.precipitationTitle', {
        hour: formatHour(agreement.precipitationTime),
      }),
      sentence: i18n.t('weather.comparison.precipitationSentence', {
        wetCount: agreement.precipitationSourceCount,
        total: agreement.probabilitySourceCount,
      }),
    };
  }
  const spread = Math.max(Math.ceil(agreement.maxTemperatureSpread), 1);
  const sentenceKey = spread <= MAX_CLOSE_SPREAD_DEGREES ? 'closeSentence' : 'apartSentence';
  const titleKey = agreement.probabilitySourceCount > 0 ? 'dryTitle' : 'temperatureTitle';
  return {
    title: i18n.t(`weather.comparison.${titleKey}`),
    sentence: i18n.t(`weather.comparison.${sentenceKey}`, { total: agreement.sourceCount, spread }),
  };
}
