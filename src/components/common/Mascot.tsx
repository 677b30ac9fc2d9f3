import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { colors } from '@/constants';

const coatColors = {
  tan: { head: '#F7DDB0', ears: '#C98B52' },
  gray: { head: '#E4E6EC', ears: '#9A9EAB' },
};
const FEATURE_COLOR = '#2B2118';
const TONGUE_COLOR = '#FF8F8F';

export type MascotCoat = keyof typeof coatColors;

type MascotProps = { size: number; coat?: MascotCoat };

export function Mascot({ size, coat = 'tan' }: MascotProps): ReactElement {
  const { head, ears } = coatColors[coat];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Ellipse cx={50} cy={104} rx={30} ry={24} fill={head} />
      <Path d="M29 82q21 12 42 0v6q-21 12-42 0z" fill={colors.primary} />
      <Ellipse cx={50} cy={53} rx={29} ry={28} fill={head} />
      <Path d="M34 27C18 24 9 44 13 60c2 8 11 7 14 0 3-9 9-20 7-33z" fill={ears} />
      <Path d="M66 27c16-3 25 17 21 33-2 8-11 7-14 0-3-9-9-20-7-33z" fill={ears} />
      <Ellipse cx={50} cy={65} rx={15} ry={12} fill={colors.page} />
      <Circle cx={39} cy={51} r={3.3} fill={FEATURE_COLOR} />
      <Circle cx={61} cy={51} r={3.3} fill={FEATURE_COLOR} />
      <Circle cx={40} cy={50} r={1} fill={colors.page} />
      <Circle cx={62} cy={50} r={1} fill={colors.page} />
      <Path d="M46 68q4 11 8 0z" fill={TONGUE_COLOR} />
      <Ellipse cx={50} cy={60} rx={4.6} ry={3.4} fill={FEATURE_COLOR} />
      <Path
        d="M50 62v3q-3 5-8 2M50 65q3 5 8 2"
        fill="none"
        stroke={FEATURE_COLOR}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
