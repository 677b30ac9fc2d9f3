import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type IconName } from '@/components/common';
import type { Tone } from '@/constants';
import { i18n } from '@/locales/i18n';

import { formatWeightLimit, hasSizePolicy, sizeConditions } from '../conditions';
import type { PlaceSummary } from '../types';

const otherConditions = ['indoor', 'leashRequired'] as const;

type Condition = (typeof sizeConditions | typeof otherConditions)[number];

function describeCondition(
  place: PlaceSummary,
  condition: Condition,
): { label: string; tone: Tone; icon?: IconName } {
  const subject = i18n.t(`places.conditions.${condition}`);
  const value = place[condition];
  // The weight limit falls inside the largest size that is admitted.
  if (place.weightLimit && condition === sizeConditions.findLast((size) => place[size])) {
    return {
      label: `${subject} · ${formatWeightLimit(place.weightLimit)}`,
      tone: 'success',
      icon: 'checkmark',
    };
  }
  if (value === null)
    return { label: i18n.t('places.conditions.unknown', { subject }), tone: 'neutral' };
  if (condition === 'leashRequired') {
    return value
      ? { label: i18n.t('places.conditions.leashYes'), tone: 'cream' }
      : { label: i18n.t('places.conditions.leashNo'), tone: 'success' };
  }
  return value
    ? {
        label: i18n.t('places.conditions.allowed', { subject }),
        tone: 'success',
        icon: 'checkmark',
      }
    : { label: i18n.t('places.conditions.refused', { subject }), tone: 'danger', icon: 'close' };
}

export function ConditionChips({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation();
  const hasSizes = hasSizePolicy(place);
  const conditions = hasSizes ? [...sizeConditions, ...otherConditions] : otherConditions;
  return (
    <View style={styles.chips}>
      {!hasSizes && <Badge label={t('places.conditions.sizeUnknown')} tone="neutral" />}
      {conditions.map((condition) => {
        const { label, ...badgeProps } = describeCondition(place, condition);
        const isFromReviews = place.conditionsFromReviews.includes(condition);
        return (
          <Badge
            key={condition}
            label={isFromReviews ? t('places.conditions.fromReviews', { label }) : label}
            {...badgeProps}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
