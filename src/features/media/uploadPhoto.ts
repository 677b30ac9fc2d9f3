import {
  createFetchWithTimeout,
  getResponseData,
  httpClient,
  type Schemas,
} from '@/services/api/client';
import type { PhotoService } from '@/services/device/photos';

export type MediaPurpose = Schemas['MediaPurpose'];

const UPLOAD_TIMEOUT_MS = 60_000;

/** Uploads a picked or persisted photo and resolves to its URL. It also works outside React. */
export async function uploadPhoto(
  photoService: PhotoService,
  uri: string,
  purpose: MediaPurpose = 'public',
): Promise<string> {
  const formData = new FormData();
  formData.append('purpose', purpose);
  formData.append('file', await photoService.openPhoto(uri));
  const request = httpClient.POST('/media', {
    // The generated type describes a binary part as a string, so the serializer supplies the body.
    body: { file: uri, purpose },
    bodySerializer: () => formData,
    fetch: createFetchWithTimeout(UPLOAD_TIMEOUT_MS),
  });
  return (await getResponseData(request)).url;
}
