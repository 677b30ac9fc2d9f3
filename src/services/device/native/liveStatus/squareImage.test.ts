import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { saveSquareImage } from './squareImage';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));

test.each([
  [{ width: 128, height: 96 }, { height: 96 }, { originX: 16, originY: 0 }],
  [{ width: 96, height: 129 }, { width: 96 }, { originX: 0, originY: 16 }],
])('a %j image is scaled by %j and cropped at %j', async (size, expectedSize, expectedOrigin) => {
  const context = {
    resize: jest.fn().mockReturnThis(),
    crop: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...size, saveAsync: jest.fn() }),
  };
  jest.mocked(Image.loadAsync).mockResolvedValue(size as never);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);

  await saveSquareImage({ uri: 'file:///photo.jpg' }, 96);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(context.crop).toHaveBeenCalledWith({ ...expectedOrigin, width: 96, height: 96 });
});
