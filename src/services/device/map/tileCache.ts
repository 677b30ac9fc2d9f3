import { Directory, File, Paths } from 'expo-file-system';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import { TILE_URL_TEMPLATE } from './tiles';

const DOWNLOAD_TIMEOUT_MS = 15_000;
const MAXIMUM_CACHE_BYTES = 40 * 1024 * 1024;

/** Map tiles on disk, as `z/x/y` files. Past `maximumBytes`, the least recently viewed go first. */
export class TileCache {
  /** File sizes by URI, ordered from least to most recently viewed. Read from disk on first use. */
  private sizesByUri: Map<string, number> | undefined;
  /** Tiles that are downloading, or that the server's bundle does not contain. */
  private readonly skippedPaths = new Set<string>();
  /** Incremented by `deleteTiles`. */
  private generation = 0;

  constructor(
    readonly directory: Directory,
    private readonly maximumBytes: number,
  ) {}

  /** Downloads the tiles that are not on disk. A failed tile is retried when it is next viewed. */
  async saveTiles(tilePaths: readonly string[]): Promise<void> {
    await Promise.allSettled(tilePaths.map((tilePath) => this.saveTile(tilePath)));
    this.evictTiles();
  }

  /** Deletes every tile, and discards the downloads in flight. */
  deleteTiles(): void {
    this.generation += 1;
    this.sizesByUri = undefined;
    this.skippedPaths.clear();
    if (this.directory.exists) this.directory.delete();
  }

  private async saveTile(tilePath: string): Promise<void> {
    if (this.skippedPaths.has(tilePath)) return;
    const index = this.getIndex();
    const file = new File(this.directory, tilePath);
    if (!file.exists) await this.downloadTile(tilePath, file);
    index.delete(file.uri);
    if (file.exists) index.set(file.uri, file.size);
  }

  private async downloadTile(tilePath: string, file: File): Promise<void> {
    const { generation } = this;
    let isAbsentFromBundle = false;
    this.skippedPaths.add(tilePath);
    try {
      const url = TILE_URL_TEMPLATE.replace('{z}/{x}/{y}', tilePath);
      const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
      isAbsentFromBundle = response.status === 404;
      if (response.status !== 200) return;
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (generation !== this.generation) return;
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      file.write(bytes);
    } finally {
      if (!isAbsentFromBundle) this.skippedPaths.delete(tilePath);
    }
  }

  private evictTiles(): void {
    const index = this.getIndex();
    let totalBytes = sum([...index.values()]);
    for (const [uri, size] of index) {
      if (totalBytes <= this.maximumBytes) return;
      const file = new File(uri);
      // The system may have purged the cache directory since the index was read.
      if (file.exists) file.delete();
      index.delete(uri);
      totalBytes -= size;
    }
  }

  private getIndex(): Map<string, number> {
    this.sizesByUri ??= new Map(
      sortBy(listFiles(this.directory), (file) => file.lastModified).map((file) => [
        file.uri,
        file.size,
      ]),
    );
    return this.sizesByUri;
  }
}

export const tileCache = new TileCache(new Directory(Paths.cache, 'tiles'), MAXIMUM_CACHE_BYTES);

function listFiles(directory: Directory): File[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry));
}
