import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/common';
import { sizes, spacing } from '@/constants';

/** The save and share buttons, mirrored on the left so that the name stays centred. */
const HEADER_SIDE_WIDTH = 2 * sizes.touchTarget + spacing.sm;

/** Repeats the heading, so it is hidden from screen readers. One line keeps the header's height. */
export function PlaceHeaderName({ name }: { name: string }): ReactElement {
  const maxWidth = useWindowDimensions().width - 2 * HEADER_SIDE_WIDTH;
  return (
    <Text aria-hidden variant="cardTitle" numberOfLines={1} style={{ maxWidth }}>
      {name}
    </Text>
  );
}
