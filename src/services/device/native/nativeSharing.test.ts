import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from './nativeSharing';

const mockFileUris = new Set<string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class File {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists(): boolean {
      return mockFileUris.has(this.uri);
    }
    delete(): void {
      if (!mockFileUris.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
    }
    static async downloadFileAsync(_url: string, destination: File): Promise<File> {
      mockFileUris.add(destination.uri);
      return destination;
    }
  }
  return { File, Paths: { cache: 'file:///cache' } };
});

test('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareText('마루 카페');

  expect(share).toHaveBeenCalledWith({ message: '마루 카페' });
});

test.each([
  ['file:///tmp/card.png', 'file:///tmp/card.png'],
  ['https://api.sallang.test/flyer.png', 'file:///cache/sallang.png'],
])('shares %s as a local file', async (uri, expectedUri) => {
  await nativeSharing.shareFile({ uri, mimeType: 'image/png', title: 'Card' });

  expect(shareAsync).toHaveBeenLastCalledWith(expectedUri, {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'Card',
  });
});

test('deletes a downloaded flyer', async () => {
  mockFileUris.clear();
  const uri = 'https://api.sallang.test/flyer.jpg';
  await nativeSharing.shareFile({ uri, mimeType: 'image/jpeg', title: 'Flyer' });

  await nativeSharing.deleteDownloads();

  expect([...mockFileUris]).toEqual([]);
});
