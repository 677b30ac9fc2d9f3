import type { media as source } from '../ko/media';
import type { Translation } from '../translation';

export const media: Translation<typeof source> = {
  photos: 'Photos',
  photo: 'Photo {{number}}',
  addPhoto: 'Add photo',
  viewPhoto: 'View photo {{number}}',
  remove: 'Remove',
  removePhoto: 'Remove photo {{number}}',
  sources: { library: 'Choose from library', camera: 'Take a photo' },
  allowSource: { library: 'Allow photos in Settings', camera: 'Allow the camera in Settings' },
  deniedHints: {
    all: 'Allow the camera or photos to add a photo',
    camera: 'The camera is not allowed, so you can only choose from your library',
    library: 'Photos are not allowed, so you can only use the camera',
  },
  progress: 'Uploading photos · {{uploadedCount}}/{{totalCount}}',
  uploadFailed: "Couldn't upload a photo",
  pickFailed: "Couldn't open that photo",
  loadFailed: "Couldn't load this photo",
  waitForUploads: 'Wait for the photos to finish uploading',
  resolveFailedUploads: 'Retry or remove the photo that failed',
  apiErrors: {
    invalid_image: "That file can't be read. Choose another photo.",
    image_too_large: 'That photo is too large. The limit is 50 megapixels.',
    invalid_photo: 'A photo has expired. Remove it and add it again.',
  },
};
