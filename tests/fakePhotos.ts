import type { PhotoService, PhotoSource } from '@/services/device/photos';

export const PICKED_PHOTO_URI = 'file:///cache/dog.jpg';

/** Every pick yields one photo. */
export function createFakePhotos(deniedSources: PhotoSource[] = []): jest.Mocked<PhotoService> {
  return {
    getPermission: jest.fn(async (source) =>
      deniedSources.includes(source) ? 'denied' : 'granted',
    ),
    pickPhotos: jest.fn(async (_source, _maxCount) => [PICKED_PHOTO_URI]),
    openPhoto: jest.fn(async (uri) => new Blob([uri], { type: 'image/jpeg' })),
    persistPhoto: jest.fn(async (uri) => uri.replace('/cache/', '/documents/')),
    deletePersistedPhoto: jest.fn(async (_uri) => {}),
    getDisplayUri: jest.fn((uri) => uri),
  };
}
