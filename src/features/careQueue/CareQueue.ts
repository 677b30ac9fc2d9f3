import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/services/api/errors';
import type { PhotoService } from '@/services/device/photos';

import {
  getLocalPhotoUri,
  getSubjectId,
  isDeletion,
  type Operation,
  type QueueItem,
} from './operations';
import { deleteQueueItems, loadQueueItems, saveQueueItems } from './queueStorage';

// Keeps the stored value below the 2 MB that Android can read, even with the longest notes.
export const MAX_QUEUE_LENGTH = 1000;

/** Resolves once the server has stored `operation`. It may be called again for the same one. */
type SendOperation = (operation: Operation, photos: PhotoService) => Promise<void>;

function shouldKeepPending(error: unknown): boolean {
  return error instanceof ApiError && (error.isTransient || error.status === 401);
}

function getFailureCode(error: unknown): string {
  return error instanceof ApiError ? (error.issues[0]?.type ?? error.code) : 'unknown';
}

async function deletePhotos(items: readonly QueueItem[], photos: PhotoService): Promise<void> {
  const photoUris = items.flatMap((item) => getLocalPhotoUri(item.operation) ?? []);
  // A deletion fails if the file is missing, which must not stop the queue.
  await Promise.allSettled(photoUris.map((uri) => photos.deletePersistedPhoto(uri)));
}

/** One account's unsent log entries and doses, in order, mirrored to AsyncStorage. */
export class CareQueue {
  private items: readonly QueueItem[] = [];
  private readonly listeners = new Set<() => void>();
  private loading: Promise<void> | undefined;
  private replaying: Promise<void> | undefined;
  private isClosed = false;

  constructor(
    readonly userId: string,
    private readonly sendOperation: SendOperation,
  ) {}

  readonly getItems = (): readonly QueueItem[] => this.items;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the stored items once. After a failed read, the next call tries again. */
  load(): Promise<void> {
    this.loading ??= loadQueueItems(this.userId).then(
      (items) => this.publishItems(items),
      (error: unknown) => {
        this.loading = undefined;
        throw error;
      },
    );
    return this.loading;
  }

  /** Stops all sending and storing, so that a later instance for the account owns the storage. */
  close(): void {
    this.isClosed = true;
  }

  /** Closes the queue of a deleted account, and deletes its loaded items with their photos. */
  async erase(photos: PhotoService): Promise<void> {
    this.close();
    await deleteQueueItems(this.userId);
    await deletePhotos(this.items, photos);
  }

  async enqueue(operation: Operation, photos: PhotoService): Promise<void> {
    await this.load();
    if (this.items.length >= MAX_QUEUE_LENGTH) throw new ApiError('queue_full');
    const item = { id: randomUUID(), operation };
    // A deletion is sent even if it supersedes a creation, whose response may have been lost.
    if (isDeletion(operation)) return this.replaceSubject(getSubjectId(operation), [item], photos);
    try {
      await this.setItems([...this.items, item]);
    } catch (error) {
      // The user sees the error and tries again, which must not add a second item.
      this.publishItems(this.items.filter(({ id }) => id !== item.id));
      throw error;
    }
  }

  /** Sends the failed items of an entry or a dose again. A dose is then stored unguarded. */
  retry(subjectId: string): Promise<void> {
    return this.setItems(
      this.items.map((item) => {
        const { id, operation } = item;
        if (getSubjectId(operation) !== subjectId) return item;
        return {
          id,
          operation: 'dose' in operation ? { ...operation, guardedUntil: undefined } : operation,
        };
      }),
    );
  }

  discard(subjectId: string, photos: PhotoService): Promise<void> {
    return this.replaceSubject(subjectId, [], photos);
  }

  /** Sends pending items in order, until none is left or the server cannot be reached. */
  replay(photos: PhotoService): Promise<void> {
    this.replaying ??= this.sendPendingItems(photos);
    return this.replaying;
  }

  private async sendPendingItems(photos: PhotoService): Promise<void> {
    try {
      await this.load();
      for (let item = this.findPendingItem(); item; item = this.findPendingItem()) {
        try {
          await this.sendOperation(item.operation, photos);
        } catch (error) {
          if (shouldKeepPending(error)) return;
          await this.markFailed(item.id, getFailureCode(error));
          continue;
        }
        await this.removeItems([item], [], photos);
      }
    } finally {
      this.replaying = undefined;
    }
  }

  private findPendingItem(): QueueItem | undefined {
    return this.isClosed ? undefined : this.items.find((item) => !item.failureCode);
  }

  private markFailed(itemId: string, failureCode: string): Promise<void> {
    return this.setItems(
      this.items.map((item) => (item.id === itemId ? { ...item, failureCode } : item)),
    );
  }

  private replaceSubject(
    subjectId: string,
    newItems: QueueItem[],
    photos: PhotoService,
  ): Promise<void> {
    const subjectItems = this.items.filter((item) => getSubjectId(item.operation) === subjectId);
    return this.removeItems(subjectItems, newItems, photos);
  }

  private async removeItems(
    removedItems: QueueItem[],
    newItems: QueueItem[],
    photos: PhotoService,
  ): Promise<void> {
    if (this.isClosed) return;
    const removedIds = new Set(removedItems.map((item) => item.id));
    await this.setItems([...this.items.filter((item) => !removedIds.has(item.id)), ...newItems]);
    await deletePhotos(removedItems, photos);
  }

  private async setItems(items: readonly QueueItem[]): Promise<void> {
    if (this.isClosed) return;
    this.publishItems(items);
    await saveQueueItems(this.userId, items);
  }

  private publishItems(items: readonly QueueItem[]): void {
    this.items = items;
    this.listeners.forEach((listener) => listener());
  }
}
