import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { spacing } from '@/constants';

import { CARD_ASPECT_RATIO } from './captureCard';

const MIN_PREVIEW_WIDTH = 200;
// The safe areas, the header, the progress bar and the share button.
const RESERVED_HEIGHT = 280;

/** The width of the largest card that fits on the screen. */
export function usePreviewWidth(): number {
  const { width, height } = useWindowDimensions();
  return clamp(
    (height - RESERVED_HEIGHT) * CARD_ASPECT_RATIO,
    MIN_PREVIEW_WIDTH,
    width - 2 * spacing.gutter,
  );
}
