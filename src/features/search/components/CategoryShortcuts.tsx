import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipList, SectionHeading } from '@/components/common';
import { categoryIcons } from '@/constants';
import { placeCategories } from '@/features/places/types';

/** A search for a category's name lists the nearest places of that category. */
export function CategoryShortcuts({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeading title={t('search.nearest')} />
      <ChipList isWrapping>
        {placeCategories.map((category) => {
          const label = t(`places.categories.${category}`);
          return (
            <Chip
              key={category}
              label={label}
              icon={categoryIcons[category]}
              iconColor={category}
              onPress={() => onSelect(label)}
            />
          );
        })}
      </ChipList>
    </View>
  );
}
