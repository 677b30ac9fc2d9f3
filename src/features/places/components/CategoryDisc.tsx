import type { ReactElement } from 'react';

import { IconDisc } from '@/components/common';
import { categoryIcons, type Tone } from '@/constants';

import type { PlaceCategory } from '../types';

const categoryTones: Record<PlaceCategory, Tone> = {
  cafe: 'cream',
  restaurant: 'danger',
  lodging: 'primary',
  park: 'success',
  pharmacy: 'success',
  hospital: 'danger',
};

export function CategoryDisc({
  category,
  size,
}: {
  category: PlaceCategory;
  size: number;
}): ReactElement {
  return (
    <IconDisc
      icon={categoryIcons[category]}
      tone={categoryTones[category]}
      iconColor={category}
      size={size}
    />
  );
}
