import { randomUUID } from 'expo-crypto';

import { useQueueActions } from '@/features/careQueue/useCareQueue';
import { useProfile } from '@/providers/ProfileProvider';

import type { LogEntry } from '../entryTypes';

type EntryDraft = Pick<LogEntry, 'dogId' | 'type' | 'at' | 'value' | 'photoUrl'>;

/** The function queues an entry by the user, and resolves to it. */
export function useCreateEntry(): (draft: EntryDraft) => Promise<LogEntry> {
  const profile = useProfile();
  const { enqueue } = useQueueActions();
  return async (draft) => {
    const author = { authorId: profile.id, authorNickname: profile.nickname };
    const entry = { ...draft, ...author, id: randomUUID() };
    await enqueue({ kind: 'createEntry', entry });
    return entry;
  };
}
