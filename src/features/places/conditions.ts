import { i18n } from '@/locales/i18n';
import { joinMetadata } from '@/utils/joinMetadata';

import type { PlaceSummary } from './types';

export const sizeConditions = ['allowsSmall', 'allowsMedium', 'allowsLarge'] as const;

export function formatWeightLimit({
  kg,
  isInclusive,
}: NonNullable<PlaceSummary['weightLimit']>): string {
  return i18n.t(
    isInclusive ? 'places.conditions.weightInclusive' : 'places.conditions.weightExclusive',
    { kg },
  );
}

export function hasSizePolicy(place: PlaceSummary): boolean {
  return sizeConditions.some((condition) => place[condition] !== null);
}

function formatSizePolicy(place: PlaceSummary): string | null {
  if (place.weightLimit) return formatWeightLimit(place.weightLimit);
  const allowedSizes = sizeConditions.filter((condition) => place[condition]);
  if (allowedSizes.length === 0) return null;
  if (allowedSizes.length === sizeConditions.length) return i18n.t('places.conditions.allSizes');
  return allowedSizes.map((condition) => i18n.t(`places.conditions.${condition}`)).join(', ');
}

/** "10kg 이하 · 실내 가능 · 목줄 필수", or an empty string when nothing is known. */
export function formatKnownConditions(place: PlaceSummary): string {
  const label = joinMetadata(
    formatSizePolicy(place),
    place.indoor !== null &&
      i18n.t(place.indoor ? 'places.conditions.indoorYes' : 'places.conditions.indoorNo'),
    place.leashRequired && i18n.t('places.conditions.leashYes'),
  );
  return label && place.conditionsFromReviews.length > 0
    ? i18n.t('places.conditions.fromReviews', { label })
    : label;
}

/** The known conditions, after "크기 제한 미확인" where no size is known to be admitted. */
export function formatConditions(place: PlaceSummary): string {
  return joinMetadata(
    formatSizePolicy(place) === null && i18n.t('places.conditions.sizeUnknown'),
    formatKnownConditions(place),
  );
}
