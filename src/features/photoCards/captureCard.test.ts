import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureCard, getCaptureWidth } from './captureCard';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

describe.each([2, 2.75, 3])('at a pixel ratio of %d', (pixelRatio) => {
  beforeEach(() => void jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio));

  test('the image is exactly 1080×1920', async () => {
    await captureCard({ current: null });

    // The iOS module multiplies the size by the screen's scale, and the Android module does not.
    const scale = Platform.OS === 'ios' ? pixelRatio : 1;
    const { width = 0, height = 0 } = jest.mocked(captureRef).mock.lastCall?.[1] ?? {};
    // A bitmap has whole pixels, and any excess would add a row or a column.
    expect([width * scale, height * scale].map(Math.ceil)).toEqual([1080, 1920]);
  });

  test('the captured view is 1080 pixels wide', () => {
    expect(getCaptureWidth() * pixelRatio).toBe(1080);
  });
});
