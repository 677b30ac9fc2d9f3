import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

const FILE_TYPES = {
  'image/png': { fileName: 'sallang.png', UTI: 'public.png' },
  'image/jpeg': { fileName: 'sallang.jpg', UTI: 'public.jpeg' },
};

async function downloadToCache(url: string, fileName: string): Promise<string> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
    idempotent: true,
  });
  return file.uri;
}

export const nativeSharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ uri, mimeType, title }) {
    const { fileName, UTI } = FILE_TYPES[mimeType];
    const localUri = /^https?:/.test(uri) ? await downloadToCache(uri, fileName) : uri;
    await Sharing.shareAsync(localUri, { mimeType, UTI, dialogTitle: title });
  },
  async deleteDownloads() {
    for (const { fileName } of Object.values(FILE_TYPES)) {
      const file = new File(Paths.cache, fileName);
      if (file.exists) file.delete();
    }
  },
};
