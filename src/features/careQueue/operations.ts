/** The writes that the queue holds. These schemas are its storage format, version 1. */
import { z } from 'zod';

const entrySchema = z.object({
  id: z.string(),
  dogId: z.string(),
  type: z.enum(['poop', 'pee', 'meal', 'walk', 'note', 'photo']),
  at: z.string(),
  value: z.string().nullable(),
  /** In a `createEntry` operation, the URI of a persisted photo that is yet to be uploaded. */
  photoUrl: z.string().nullable(),
  authorId: z.string().nullable(),
  authorNickname: z.string().nullable(),
});

const doseSchema = z.object({
  id: z.string(),
  medicationId: z.string(),
  scheduledAt: z.string(),
  at: z.string(),
  givenBy: z.string().nullable(),
  giverNickname: z.string().nullable(),
});

const entryOperationSchema = z.object({
  kind: z.enum(['createEntry', 'updateEntry', 'deleteEntry']),
  entry: entrySchema,
});

const doseOperationSchema = z.object({
  kind: z.enum(['giveDose', 'deleteDose']),
  dose: doseSchema,
  medicationName: z.string(),
  /**
   * Until this time (epoch ms) the user can still answer a conflict, so the server refuses a
   * second dose for the slot. A dose that is sent later has been given, and is always stored.
   */
  guardedUntil: z.number().optional(),
});

export const queueItemSchema = z.object({
  id: z.string(),
  operation: z.union([entryOperationSchema, doseOperationSchema]),
  /** The error code with which the server rejected the operation. */
  failureCode: z.string().optional(),
});

export type EntryOperation = z.infer<typeof entryOperationSchema>;
export type DoseOperation = z.infer<typeof doseOperationSchema>;
export type Operation = EntryOperation | DoseOperation;
export type QueueItem = z.infer<typeof queueItemSchema>;

export const DOSE_CONFLICT_CODE = 'dose_already_given';

/** Returns the id of the entry or the dose that `operation` changes. */
export function getSubjectId(operation: Operation): string {
  return 'entry' in operation ? operation.entry.id : operation.dose.id;
}

export function isDeletion({ kind }: Operation): boolean {
  return kind === 'deleteEntry' || kind === 'deleteDose';
}

export function getLocalPhotoUri(operation: Operation): string | null {
  return operation.kind === 'createEntry' ? operation.entry.photoUrl : null;
}
