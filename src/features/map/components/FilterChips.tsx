import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipList } from '@/components/common';
import { ActionSheet } from '@/components/modal';
import { categoryIcons } from '@/constants';
import { DOG_SIZES } from '@/features/dogs/dogFormSchema';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { placeCategories } from '@/features/places/types';
import { joinMetadata } from '@/utils/joinMetadata';

import type { MapFilters } from '../filters';

type FilterChipsProps = { filters: MapFilters; onChange: (filters: MapFilters) => void };

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const [isSizeSheetVisible, setIsSizeSheetVisible] = useState(false);
  const updateFilters = (changes: Partial<MapFilters>): void =>
    onChange({ ...filters, ...changes });
  const { openNow, dogSize, indoor } = filters;
  const { dogs } = useDogSelection();

  function formatSizeOption(size: MapFilters['dogSize']): string {
    if (!size) return t('map.filters.anySize');
    const dogNames = dogs.filter((dog) => dog.size === size).map((dog) => dog.name);
    return joinMetadata(t(`map.filters.sizeOptions.${size}`), dogNames.join(', '));
  }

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
        <ChipList>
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
        </ChipList>
      </View>
      <ActionSheet
        isVisible={isSizeSheetVisible}
        title={t('map.filters.sizeTitle')}
        onClose={() => setIsSizeSheetVisible(false)}
        actions={[null, ...DOG_SIZES].map((size) => ({
          label: formatSizeOption(size),
          isSelected: size === dogSize,
          onPress: () => updateFilters({ dogSize: size }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As narrow as its chips, so that the map beside them still receives touches.
  toggles: { alignSelf: 'flex-start', maxWidth: '100%' },
});
