import { getLanguage, i18n } from '@/locales/i18n';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatMonthDay, formatTime, type Instant } from '@/utils/seoulTime';

import type { LostReport } from './queries';

export function formatRegion(labels: Pick<LostReport, 'regionLabel' | 'regionLabelEn'>): string {
  return getLanguage() === 'ko' ? labels.regionLabel : labels.regionLabelEn;
}

/** "1월 13일 (수) · 11:20" */
export function formatObservationTime(instant: Instant): string {
  return joinMetadata(formatMonthDay(instant), formatTime(instant));
}

/** "슈나우저 · 소형 · 6.5kg" */
export function formatTraits({ breed, size, weightKg }: LostReport['dog']): string {
  return joinMetadata(
    breed,
    i18n.t(`common.dogSizes.${size}`),
    weightKg === null ? null : i18n.t('dogs.weight', { kg: weightKg }),
  );
}
