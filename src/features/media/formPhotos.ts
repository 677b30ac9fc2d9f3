import { z } from 'zod';

import { i18n } from '@/locales/i18n';

export const MAX_PHOTO_COUNT = 5;

/** A photo in a form. It is uploading while it has neither `url` nor `uploadError`. */
export type FormPhoto = {
  /** The local file of a picked photo, or the URL of a stored one. */
  uri: string;
  url?: string;
  uploadError?: { message: string; isTransient: boolean };
};

export function toFormPhotos(urls: readonly (string | null | undefined)[]): FormPhoto[] {
  return urls.flatMap((url) => (url ? [{ uri: url, url }] : []));
}

export function getPhotoUrls(photos: readonly FormPhoto[]): string[] {
  return photos.flatMap((photo) => photo.url ?? []);
}

export function isUploading(photo: FormPhoto): boolean {
  return !photo.url && !photo.uploadError;
}

/** Blocks a submit that would leave out a chosen photo. */
export function createPhotosSchema(): z.ZodType<FormPhoto[], FormPhoto[]> {
  return z
    .array(z.custom<FormPhoto>())
    .refine((photos) => !photos.some((photo) => photo.uploadError), {
      error: () => i18n.t('media.resolveFailedUploads'),
    })
    .refine((photos) => !photos.some(isUploading), { error: () => i18n.t('media.waitForUploads') });
}
