import { uploadPhoto } from '@/features/media/uploadPhoto';
import { getResponseData, httpClient } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import type { PhotoService } from '@/services/device/photos';
import { getSession } from '@/services/session/sessionStore';

import { cacheDoseOperation, cacheEntryOperation } from './cacheUpdates';
import type { DoseOperation, EntryOperation, Operation } from './operations';

/** Throws a 401, which keeps the item queued, unless `userId` is the signed-in account. */
function requireSession(userId: string): void {
  if (getSession()?.userId !== userId) throw new ApiError('unauthorized', 401);
}

/** Resolves to the operation with the entry as the server stored it. */
async function sendEntryOperation(
  userId: string,
  { kind, entry }: EntryOperation,
  photos: PhotoService,
): Promise<EntryOperation> {
  const { id, dogId, type, at, value } = entry;
  const params = { path: { entry_id: id } };
  if (kind === 'deleteEntry') {
    await httpClient.DELETE('/log/{entry_id}', { params });
    return { kind, entry };
  }
  if (kind === 'updateEntry') {
    const request = httpClient.PUT('/log/{entry_id}', { params, body: { at, value } });
    return { kind, entry: await getResponseData(request) };
  }
  // Every attempt uploads, because the server deletes an unattached upload after a day.
  const photoUrl = entry.photoUrl && (await uploadPhoto(photos, entry.photoUrl, 'log_photo'));
  requireSession(userId);
  const request = httpClient.POST('/log', { body: { id, dogId, type, at, value, photoUrl } });
  return { kind, entry: await getResponseData(request) };
}

async function sendDoseOperation({ kind, dose, guardedUntil = 0 }: DoseOperation): Promise<void> {
  const { id, medicationId, scheduledAt, at } = dose;
  if (kind === 'deleteDose') {
    await httpClient.DELETE('/doses/{dose_id}', { params: { path: { dose_id: id } } });
    return;
  }
  const allowsDuplicate = Date.now() > guardedUntil;
  await httpClient.POST('/doses', { body: { id, medicationId, scheduledAt, at, allowsDuplicate } });
}

export async function sendOperation(
  userId: string,
  operation: Operation,
  photos: PhotoService,
): Promise<void> {
  requireSession(userId);
  if ('entry' in operation) {
    const storedOperation = await sendEntryOperation(userId, operation, photos);
    requireSession(userId);
    await cacheEntryOperation(storedOperation);
  } else {
    await sendDoseOperation(operation);
    requireSession(userId);
    await cacheDoseOperation(operation);
  }
}
