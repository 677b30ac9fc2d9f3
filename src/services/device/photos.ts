import type { PermissionStatus } from './permissions';

export type PhotoSource = 'camera' | 'library';

export type PhotoService = {
  /** `denied` means that only the system settings can grant it. */
  getPermission(source: PhotoSource): Promise<PermissionStatus>;
  /** Resolves to the URIs of downscaled JPEG files, or to none if the user cancels or denies. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Returns the file as a part that the platform's `fetch` accepts in a multipart body. */
  openPhoto(uri: string): Promise<Blob>;
  /** Copies a picked photo out of the cache. The returned URI survives restarts and updates. */
  persistPhoto(uri: string): Promise<string>;
  deletePersistedPhoto(uri: string): Promise<void>;
  /** Returns the address from which an image view can draw a picked or persisted photo. */
  getDisplayUri(uri: string): string;
};
