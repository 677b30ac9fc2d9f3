import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants';

import { CARD_ASPECT_RATIO } from '../captureCard';

const PAW_TRANSFORMS = [
  'translate(30 612) rotate(40)',
  'translate(68 598) rotate(30)',
  'translate(46 560) rotate(10)',
  'translate(40 44) rotate(60)',
  'translate(82 30) rotate(75)',
];
const SPARKLE_TRANSFORMS = [
  'translate(318 470) scale(1.3)',
  'translate(336 508) scale(0.7)',
  'translate(26 470) scale(0.8)',
  'translate(196 40) scale(0.7)',
];

type CardBackgroundProps = { width: number; color: string; patternColor: string };

export function CardBackground({ width, color, patternColor }: CardBackgroundProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={width / CARD_ASPECT_RATIO} viewBox="0 0 360 640" aria-hidden>
        <Rect width={360} height={640} fill={color} />
        <Circle cx={320} cy={60} r={112} fill={patternColor} />
        <Circle cx={344} cy={650} r={70} fill={patternColor} />
        {PAW_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform} fill={patternColor}>
            <Path d="M0-1c5 0 10 7 9 11s-6 2-9 2-8 2-9-2 4-11 9-11z" />
            <Ellipse cx={-11} cy={-2} rx={3} ry={4} />
            <Ellipse cx={-4.5} cy={-9} rx={3.3} ry={4.5} />
            <Ellipse cx={4.5} cy={-9} rx={3.3} ry={4.5} />
            <Ellipse cx={11} cy={-2} rx={3} ry={4} />
          </G>
        ))}
        {SPARKLE_TRANSFORMS.map((transform) => (
          <Path
            key={transform}
            transform={transform}
            d="M0-10Q1-1 10 0Q1 1 0 10Q-1 1-10 0Q-1-1 0-10z"
            fill={colors.star}
          />
        ))}
      </Svg>
    </View>
  );
}
