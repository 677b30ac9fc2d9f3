import { Directory, File, Paths } from 'expo-file-system';

import { TileCache } from './tileCache';

// jest-expo backs expo-file-system with an in-memory file system.
const directory = new Directory(Paths.cache, 'test-tiles');
const tileBytes = 100;
const fetchMock = jest.fn<Promise<Response>, [string]>();

const isSaved = (tilePath: string): boolean => new File(directory, tilePath).exists;

beforeEach(() => {
  if (directory.exists) directory.delete();
  fetchMock.mockReset().mockImplementation(async () => new Response(new Uint8Array(tileBytes)));
  globalThis.fetch = fetchMock as unknown as typeof fetch;
});

test('saves a tile at the z/x/y path that the native overlay reads', async () => {
  await new TileCache(directory, 1000).saveTiles(['14/13970/6344']);

  expect(fetchMock.mock.calls[0]?.[0]).toMatch(/\/tiles\/14\/13970\/6344$/);
  expect(new File(directory, '14', '13970', '6344').size).toBe(tileBytes);
});

test('downloads a tile once, also when two views request it together', async () => {
  const cache = new TileCache(directory, 1000);

  await Promise.all([cache.saveTiles(['6/1/1']), cache.saveTiles(['6/1/1'])]);
  await cache.saveTiles(['6/1/1']);

  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('evicts the least recently viewed tile past the size limit', async () => {
  const cache = new TileCache(directory, 2 * tileBytes);

  for (const tilePath of ['6/1/1', '6/1/2', '6/1/1', '6/1/3']) await cache.saveTiles([tilePath]);

  expect(['6/1/1', '6/1/2', '6/1/3'].map(isSaved)).toEqual([true, false, true]);
});

test('counts the tiles of an earlier launch toward the size limit', async () => {
  await new TileCache(directory, tileBytes).saveTiles(['6/1/1']);

  await new TileCache(directory, tileBytes).saveTiles(['6/1/2']);

  expect(['6/1/1', '6/1/2'].map(isSaved)).toEqual([false, true]);
});

test('does not request a tile again after a 404', async () => {
  fetchMock.mockResolvedValue(new Response(null, { status: 404 }));
  const cache = new TileCache(directory, 1000);

  await cache.saveTiles(['6/1/1']);
  await cache.saveTiles(['6/1/1']);

  expect(fetchMock).toHaveBeenCalledTimes(1);
  expect(isSaved('6/1/1')).toBe(false);
});

test('retries a tile after a network failure', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  const cache = new TileCache(directory, 1000);

  await cache.saveTiles(['6/1/1']);
  await cache.saveTiles(['6/1/1']);

  expect(isSaved('6/1/1')).toBe(true);
});

test('deleteTiles removes the tiles of an earlier launch', async () => {
  await new TileCache(directory, 1000).saveTiles(['6/1/1']);

  new TileCache(directory, 1000).deleteTiles();

  expect(isSaved('6/1/1')).toBe(false);
});

test('deleteTiles discards a download in flight', async () => {
  const cache = new TileCache(directory, 1000);
  const download = cache.saveTiles(['6/1/1']);

  cache.deleteTiles();
  await download;

  expect(isSaved('6/1/1')).toBe(false);
});
