import type { IconName } from '@/components/common';
import type { Tone } from '@/constants';
import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';

export type Title = Schemas['Title'];
export type PhotoCard = Schemas['PhotoCard'];

export const titleAppearances: Record<Title, { icon: IconName; tone: Tone }> = {
  first_sniff: { icon: 'sparkles', tone: 'success' },
  regular: { icon: 'paw', tone: 'primary' },
  local_legend: { icon: 'crown', tone: 'cream' },
};

/** The first visit has its own key, because Korean has no `_one` form and does not say "1번째". */
export function formatVisitCount(count: number): string {
  return count === 1
    ? i18n.t('photoCards.firstVisit')
    : i18n.t('photoCards.visitNumber', { count });
}
