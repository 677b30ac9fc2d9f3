import difference from 'lodash/difference';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type IconName } from '@/components/common';
import type { Tone } from '@/constants';
import { i18n } from '@/locales/i18n';

import {
  conditions,
  formatWeightLimit,
  hasSizePolicy,
  markReviewSource,
  sizeConditions,
  type Condition,
} from '../conditions';
import type { PlaceSummary } from '../types';

type ConditionBadge = { label: string; tone: Tone; icon?: IconName };

function describeCondition(place: PlaceSummary, condition: Condition): ConditionBadge {
  const subject = i18n.t(`places.conditions.${condition}`);
  const value = place[condition];
  if (value === null) {
    return { label: i18n.t('places.conditions.unknown', { subject }), tone: 'neutral' };
  }
  if (condition === 'leashRequired') {
    return value
      ? { label: i18n.t('places.conditions.leashYes'), tone: 'cream' }
      : { label: i18n.t('places.conditions.leashNo'), tone: 'success' };
  }
  if (!value) {
    const label =
      condition === 'indoor'
        ? i18n.t('places.conditions.indoorNo')
        : i18n.t(`places.conditions.refused.${condition}`);
    return { label, tone: 'danger', icon: 'close' };
  }
  // The weight limit falls inside the largest size that is admitted.
  const isLargestAdmittedSize = condition === sizeConditions.findLast((size) => place[size]);
  const label =
    place.weightLimit && isLargestAdmittedSize
      ? `${subject} · ${formatWeightLimit(place.weightLimit)}`
      : i18n.t('places.conditions.allowed', { subject });
  return { label, tone: 'success', icon: 'checkmark' };
}

export function ConditionChips({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation();
  const hasSizes = hasSizePolicy(place);
  const visibleConditions = hasSizes ? conditions : difference(conditions, sizeConditions);
  return (
    <View style={styles.chips}>
      {!hasSizes && <Badge label={t('places.conditions.sizeUnknown')} tone="neutral" />}
      {visibleConditions.map((condition) => {
        const { label, ...badgeProps } = describeCondition(place, condition);
        return (
          <Badge
            key={condition}
            label={markReviewSource(place, condition, label)}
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
