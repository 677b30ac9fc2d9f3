import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipList } from '@/components/common';
import { ActionSheet } from '@/components/modal';
import { categoryIcons, spacing } from '@/constants';
import { placeCategories } from '@/features/places/types';

import type { MapFilters } from '../filters';

const dogSizeOptions = [null, 'small', 'medium', 'large'] as const;

type FilterChipsProps = { filters: MapFilters; onChange: (filters: MapFilters) => void };

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const [isSizeSheetVisible, setIsSizeSheetVisible] = useState(false);
  const updateFilters = (changes: Partial<MapFilters>): void =>
    onChange({ ...filters, ...changes });
  const { openNow, dogSize, indoor } = filters;
  return (
    <>
      <ChipList>
        {placeCategories.map((category) => (
          <Chip
            key={category}
            isFloating
            role="checkbox"
            label={t(`places.categories.${category}`)}
            icon={categoryIcons[category]}
            iconColor={category}
            isSelected={filters.category.includes(category)}
            onPress={() => updateFilters({ category: xor(filters.category, [category]).sort() })}
          />
        ))}
      </ChipList>
      <View style={styles.toggles}>
        <Chip
          isFloating
          role="checkbox"
          label={t('map.filters.openNow')}
          icon={openNow ? 'checkmark' : undefined}
          isSelected={openNow}
          onPress={() => updateFilters({ openNow: !openNow })}
        />
        <Chip
          isFloating
          label={dogSize ? t(`common.dogSizes.${dogSize}`) : t('map.filters.size')}
          trailingIcon="chevron-down"
          isSelected={dogSize !== null}
          onPress={() => setIsSizeSheetVisible(true)}
        />
        <Chip
          isFloating
          role="checkbox"
          label={t('map.filters.indoor')}
          icon={indoor ? 'checkmark' : undefined}
          isSelected={indoor}
          onPress={() => updateFilters({ indoor: !indoor })}
        />
      </View>
      <ActionSheet
        isVisible={isSizeSheetVisible}
        title={t('map.filters.sizeTitle')}
        onClose={() => setIsSizeSheetVisible(false)}
        actions={dogSizeOptions.map((size) => ({
          label: size ? t(`map.filters.sizeOptions.${size}`) : t('map.filters.anySize'),
          isSelected: size === dogSize,
          onPress: () => updateFilters({ dogSize: size }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
