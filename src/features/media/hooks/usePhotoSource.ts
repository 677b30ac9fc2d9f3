import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { apiBaseUrl } from '@/services/api/baseUrl';
import { getAuthorizationHeaders, type Schemas } from '@/services/api/client';

export type PhotoSize = Schemas['MediaSize'];

/** Returns the image source of a media URL. Only a private one is requested with the token. */
export function getMediaSource(url: string, size: PhotoSize): ImageSource & { uri: string } {
  const uri = `${apiBaseUrl}${url}?size=${size}`;
  return url.startsWith('/media/private/') ? { uri, headers: getAuthorizationHeaders() } : { uri };
}

/** `url` is a media URL from the API, or the URI of a picked or persisted photo. */
export function usePhotoSource(
  url: string | null | undefined,
  size: PhotoSize = 'thumbnail',
): ImageSource | null {
  const { photos } = useDeviceServices();
  return useMemo(() => {
    if (!url) return null;
    return url.startsWith('/media/')
      ? getMediaSource(url, size)
      : { uri: photos.getDisplayUri(url) };
  }, [photos, size, url]);
}
