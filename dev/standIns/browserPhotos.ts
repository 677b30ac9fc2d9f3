import type { PhotoService } from '@/services/device/photos';

/** Set this localStorage key to "denied" to see the photo fields without permission. */
const PERMISSION_KEY = 'dev.photoPermission';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = isMultiple;
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function openPhoto(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Both sources open the browser's file chooser. A persisted photo is a data URL. */
export const browserPhotos: PhotoService = {
  getPermission: async () =>
    localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted',
  async pickPhotos(_source, maxCount) {
    const files = await chooseFiles(maxCount > 1);
    return files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
  },
  openPhoto,
  persistPhoto: async (uri) => readDataUrl(await openPhoto(uri)),
  deletePersistedPhoto: async () => {},
  getDisplayUri: (uri) => uri,
};
