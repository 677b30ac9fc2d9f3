import { getMediaSource } from '@/features/media/hooks/usePhotoSource';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { WidgetImage } from '@/services/device/liveStatus/snapshot';

import { loadState, saveState } from './storedState';

const mascotSource: number = require('../../../assets/splash-icon.png');

/** Returns the widgets' copy of the photo at `url`, or of the mascot if `url` is null. */
export async function prepareWidgetPhoto(
  services: DeviceServices,
  url: string | null,
): Promise<WidgetImage> {
  const { photo } = await loadState();
  if (photo?.url === url) return photo.image;

  const photoSource = url?.startsWith('/media/')
    ? getMediaSource(url, 'thumbnail')
    : url && { uri: services.photos.getDisplayUri(url) };
  try {
    const image = await services.liveStatus.prepareImage(photoSource || mascotSource);
    await saveState({ photo: { url, image } });
    return image;
  } catch (error) {
    if (url === null) throw error;
    // The next redraw tries the download again.
    return photo?.image ?? prepareWidgetPhoto(services, null);
  }
}
