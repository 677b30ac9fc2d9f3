import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const IMAGE_WIDTH_PX = 1080;
const IMAGE_HEIGHT_PX = 1920;

export const CARD_ASPECT_RATIO = IMAGE_WIDTH_PX / IMAGE_HEIGHT_PX;

/** The width in points at which a card has as many pixels as its image, which keeps it sharp. */
export function getCaptureWidth(): number {
  return IMAGE_WIDTH_PX / PixelRatio.get();
}

/** Resolves to the URI of a 1080×1920 PNG file. */
export function captureCard(viewRef: RefObject<View | null>): Promise<string> {
  // view-shot reads the size as points on iOS, and as pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(viewRef, {
    format: 'png',
    result: 'tmpfile',
    width: IMAGE_WIDTH_PX / pixelsPerUnit,
    height: IMAGE_HEIGHT_PX / pixelsPerUnit,
  });
}
