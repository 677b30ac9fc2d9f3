import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoService, PhotoSource } from '../photos';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;
const PERSISTED_DIRECTORY_NAME = 'queued-photos';

// iOS moves the app's container on updates, so a persisted URI is relative to the documents.
function resolveFile(uri: string): File {
  return uri.startsWith(PERSISTED_DIRECTORY_NAME) ? new File(Paths.document, uri) : new File(uri);
}

async function downscalePhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}

async function pickAssets(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerAsset[] | null> {
  if (source === 'library') {
    // The system picker hands over only the chosen photos, so it needs no permission prompt.
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets;
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? (await ImagePicker.launchCameraAsync()).assets : null;
}

export const nativePhotos: PhotoService = {
  async getPermission(source) {
    const { granted, canAskAgain } = await (source === 'camera'
      ? ImagePicker.getCameraPermissionsAsync()
      : ImagePicker.getMediaLibraryPermissionsAsync());
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async pickPhotos(source, maxCount) {
    const assets = (await pickAssets(source, maxCount)) ?? [];
    const uris: string[] = [];
    // One at a time bounds the memory. Older Android pickers ignore `selectionLimit`.
    for (const asset of assets.slice(0, maxCount)) uris.push(await downscalePhoto(asset));
    return uris;
  },
  // Expo's fetch rejects a `{uri, name, type}` part, and reads a `File` through `bytes()`.
  async openPhoto(uri) {
    const file = resolveFile(uri);
    if (!file.exists) throw new Error(`The photo file ${uri} does not exist.`);
    return file;
  },
  async persistPhoto(uri) {
    const file = new File(uri);
    const directory = new Directory(Paths.document, PERSISTED_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    await file.copy(directory);
    return `${PERSISTED_DIRECTORY_NAME}/${file.name}`;
  },
  async deletePersistedPhoto(uri) {
    const file = resolveFile(uri);
    if (file.exists) file.delete();
  },
  getDisplayUri: (uri) => resolveFile(uri).uri,
};
