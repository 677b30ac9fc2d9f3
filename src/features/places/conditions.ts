import partition from 'lodash/partition';

import { i18n } from '@/locales/i18n';
import { joinMetadata } from '@/utils/joinMetadata';

import type { PlaceSummary } from './types';

export const sizeConditions = ['allowsSmall', 'allowsMedium', 'allowsLarge'] as const;
export const conditions = [...sizeConditions, 'indoor', 'leashRequired'] as const;

export type Condition = (typeof conditions)[number];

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

/** Appends "(후기 기준)" to `label` when reviews, not the policy, supplied `condition`. */
export function markReviewSource(place: PlaceSummary, condition: Condition, label: string): string {
  return place.conditionsFromReviews.includes(condition)
    ? i18n.t('places.conditions.fromReviews', { label })
    : label;
}

function formatSizes(sizes: readonly Condition[]): string {
  if (sizes.length === sizeConditions.length) return i18n.t('places.conditions.allSizes');
  return sizes.map((size) => i18n.t(`places.conditions.${size}`)).join(', ');
}

/** "10kg 이하" or "소형견, 중형견". Empty when no size is known to be admitted. */
export function formatAdmittedSizes(place: PlaceSummary): string {
  if (place.weightLimit) return formatWeightLimit(place.weightLimit);
  const [reviewedSizes, statedSizes] = partition(
    sizeConditions.filter((size) => place[size]),
    (size) => place.conditionsFromReviews.includes(size),
  );
  return joinMetadata(
    formatSizes(statedSizes),
    reviewedSizes.length > 0 &&
      i18n.t('places.conditions.fromReviews', { label: formatSizes(reviewedSizes) }),
  );
}

/** "실내 가능 · 목줄 필수". Empty when neither is known. */
export function formatIndoorAndLeash(place: PlaceSummary): string {
  const indoorLabel = i18n.t(
    place.indoor ? 'places.conditions.indoorYes' : 'places.conditions.indoorNo',
  );
  return joinMetadata(
    place.indoor !== null && markReviewSource(place, 'indoor', indoorLabel),
    place.leashRequired &&
      markReviewSource(place, 'leashRequired', i18n.t('places.conditions.leashYes')),
  );
}
