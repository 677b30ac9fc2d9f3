import { Image, type ImageSource } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

/** Loads `source`, and saves its central square to the cache directory as a PNG. */
export async function saveSquareImage(
  source: ImageSource | number,
  sizePixels: number,
): Promise<ImageResult> {
  const original = await Image.loadAsync(source, { maxWidth: 1024, maxHeight: 1024 });
  const isLandscape = original.width > original.height;
  const context = ImageManipulator.manipulate(original).resize(
    isLandscape ? { height: sizePixels } : { width: sizePixels },
  );
  const { width, height } = await context.renderAsync();
  // Rounding can leave the scaled side one pixel short of `sizePixels`.
  const side = Math.min(width, height);
  const originX = Math.floor((width - side) / 2);
  const originY = Math.floor((height - side) / 2);
  const square = await context.crop({ originX, originY, width: side, height: side }).renderAsync();
  return square.saveAsync({ format: SaveFormat.PNG, base64: true });
}
