import { i18n } from '@/locales/i18n';

import { countHourChanges, type Forecast } from './forecast';
import { formatHour } from './formatting';

const MAX_CLOSE_SPREAD_DEGREES = 3;
const MAX_SNOW_TEMPERATURE = 5;

export function describeAgreement({
  agreement,
  hourlyAdvice,
}: Forecast): { title: string; sentence: string } | null {
  if (!agreement) return null;
  const { precipitationTime } = agreement;
  if (precipitationTime) {
    const advice = hourlyAdvice.find(({ time }) => countHourChanges(time, precipitationTime) === 0);
    const isTooWarmForSnow = advice && advice.temperature > MAX_SNOW_TEMPERATURE;
    const titleKey = isTooWarmForSnow ? 'rainTitle' : 'precipitationTitle';
    return {
      title: i18n.t(`weather.comparison.${titleKey}`, {
        hour: formatHour(precipitationTime),
      }),
      sentence: i18n.t('weather.comparison.precipitationSentence', {
        count: agreement.precipitationSourceCount,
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
