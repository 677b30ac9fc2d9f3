import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Text } from '@/components/common';
import { ActionSheet } from '@/components/modal';
import { spacing } from '@/constants';
import { DOG_SIZES } from '@/features/dogs/dogFormSchema';
import type { PlaceDetail } from '@/features/places/types';

import { spaces, type ReviewFilters } from '../queries';

type FilterChipProps<Value> = {
  title: string;
  values: readonly Value[];
  formatValue: (value: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

function FilterChip<Value>({
  title,
  values,
  formatValue,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        label={value ? formatValue(value) : title}
        isSelected={Boolean(value)}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title={title}
        actions={[undefined, ...values].map((option) => ({
          label: option ? formatValue(option) : t('reviews.filters.all'),
          isSelected: option === value,
          onPress: () => onChange(option),
        }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

type ReviewListHeaderProps = {
  place: PlaceDetail | undefined;
  filters: ReviewFilters;
  onChangeFilters: (filters: ReviewFilters) => void;
};

/** The review count, the rating, and the size and space filters. */
export function ReviewListHeader({
  place,
  filters,
  onChangeFilters,
}: ReviewListHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <Text role="heading" variant="cardTitle">
          {place?.reviewCount
            ? t('reviews.titleWithCount', { total: place.reviewCount.toLocaleString('en-US') })
            : t('reviews.title')}
        </Text>
        {place?.rating ? (
          <>
            <Icon name="star" size={17} color="star" />
            <Text variant="cardTitle" aria-label={t('components.rating', { rating: place.rating })}>
              {place.rating.toFixed(1)}
            </Text>
          </>
        ) : null}
      </View>
      {place?.reviewCount !== 0 && (
        <View style={styles.filters}>
          <FilterChip
            title={t('reviews.filters.dogSize')}
            values={DOG_SIZES}
            formatValue={(dogSize) => t(`reviews.dogSizes.${dogSize}`)}
            value={filters.dogSize}
            onChange={(dogSize) => onChangeFilters({ ...filters, dogSize })}
          />
          <FilterChip
            title={t('reviews.filters.space')}
            values={spaces}
            formatValue={(space) => t(`reviews.spaces.${space}`)}
            value={filters.space}
            onChange={(space) => onChangeFilters({ ...filters, space })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
});
