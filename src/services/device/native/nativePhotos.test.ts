import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { nativePhotos } from './nativePhotos';

const mockResize = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async ({ format }: { format: string }) => ({ uri: `${uri}.${format}` }),
      }),
    }),
  },
}));

const picker = jest.mocked(ImagePicker);

function selectAssets(...sizes: [number, number][]): void {
  const assets = sizes.map(([width, height], index) => ({ uri: `photo${index}`, width, height }));
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

function createPermission(granted: boolean, canAskAgain: boolean): ImagePicker.PermissionResponse {
  return { granted, canAskAgain } as ImagePicker.PermissionResponse;
}

function createCachedPhoto(name: string): File {
  const file = new File(Paths.cache, name);
  file.write('jpeg bytes');
  return file;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [800, 600, []],
])('limits the long edge of a %d by %d photo', async (width, height, expectedCalls) => {
  selectAssets([width, height]);

  await nativePhotos.pickPhotos('library', 1);

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

test('returns at most maxCount JPEG files', async () => {
  selectAssets([10, 10], [10, 10], [10, 10]);

  expect(await nativePhotos.pickPhotos('library', 2)).toEqual(['photo0.jpeg', 'photo1.jpeg']);
});

test('does not open the camera without permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue(createPermission(false, false));

  expect(await nativePhotos.pickPhotos('camera', 1)).toEqual([]);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])('maps granted=%s, canAskAgain=%s to %s', async (granted, canAskAgain, expectedStatus) => {
  picker.getCameraPermissionsAsync.mockResolvedValue(createPermission(granted, canAskAgain));

  expect(await nativePhotos.getPermission('camera')).toBe(expectedStatus);
});

test("opens a photo with the name and bytes() that Expo's fetch reads", async () => {
  const part = await nativePhotos.openPhoto(createCachedPhoto('dog.jpg').uri);

  expect(part).toHaveProperty('name', 'dog.jpg');
  expect(Buffer.from(await part.bytes()).toString()).toBe('jpeg bytes');
});

test('keeps a persisted photo when the cache is cleared', async () => {
  const cachedPhoto = createCachedPhoto('queued.jpg');
  const uri = await nativePhotos.persistPhoto(cachedPhoto.uri);

  cachedPhoto.delete();

  expect(await (await nativePhotos.openPhoto(uri)).text()).toBe('jpeg bytes');
});

test('deletes a persisted photo', async () => {
  const uri = await nativePhotos.persistPhoto(createCachedPhoto('sent.jpg').uri);

  await nativePhotos.deletePersistedPhoto(uri);

  await expect(nativePhotos.openPhoto(uri)).rejects.toThrow('does not exist');
});
