import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors, type ColorName } from '@/constants';

type IoniconName = keyof typeof Ionicons.glyphMap;

/** An Ionicons name, or a MaterialCommunityIcons name for a glyph that Ionicons lacks. */
export type IconName = IoniconName | keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

function isIoniconName(name: IconName): name is IoniconName {
  return name in Ionicons.glyphMap;
}

/** Decorative: the enclosing control supplies the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const glyphProps = { size, color: colors[color], 'aria-hidden': true };
  return isIoniconName(name) ? (
    <Ionicons name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name} {...glyphProps} />
  );
}
