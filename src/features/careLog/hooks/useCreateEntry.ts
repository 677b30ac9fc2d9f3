import { randomUUID } from 'expo-crypto';

import { useQueueActions } from '@/features/careQueue/useCareQueue';
import { useProfile } from '@/providers/ProfileProvider';

import type { LogEntry } from '../entryTypes';

type EntryDraft = Pick<LogEntry, 'dogId' | 'type' | 'at' | 'value' | 'photoUrl'>;

/** The function queues an entry by the user, and resolves to it, or to null after an error. */
export function useCreateEntry(): (draft: EntryDraft) => Promise<LogEntry | null> {
  const profile = useProfile();
  const { enqueue } = useQueueActions();
  return async (draft) => {
    const author = { authorId: profile.id, authorNickname: profile.nickname };
    const entry = { ...draft, ...author, id: randomUUID() };
    return (await enqueue({ kind: 'createEntry', entry })) ? entry : null;
  };
}
