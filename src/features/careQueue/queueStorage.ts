import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import attempt from 'lodash/attempt';
import { z } from 'zod';

import { queueItemSchema, type QueueItem } from './operations';

const FORMAT_VERSION = 1;

const storedQueueSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  items: z.array(queueItemSchema),
});

function getQueueKey(userId: string): string {
  return `careQueue:${userId}`;
}

export async function saveQueueItems(userId: string, items: readonly QueueItem[]): Promise<void> {
  const serializedQueue = JSON.stringify({ version: FORMAT_VERSION, items });
  await AsyncStorage.setItem(getQueueKey(userId), serializedQueue);
}

/** A damaged value, or one of an unknown version, moves to a backup key and reads as empty. */
export async function loadQueueItems(userId: string): Promise<QueueItem[]> {
  const key = getQueueKey(userId);
  const serializedQueue = await AsyncStorage.getItem(key);
  if (serializedQueue === null) return [];
  const { data } = storedQueueSchema.safeParse(attempt(JSON.parse, serializedQueue));
  if (data) return data.items;
  await AsyncStorage.setItem(`${key}:unreadable:${randomUUID()}`, serializedQueue);
  await AsyncStorage.removeItem(key);
  return [];
}

/** Deletes the account's queue, and the backups of its unreadable ones. */
export async function deleteQueueItems(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getQueueKey(userId))));
}
