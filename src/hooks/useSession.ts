import { useSyncExternalStore } from 'react';

import { getSession, subscribeToSession, type Session } from '@/services/session/sessionStore';

export function useSession(): Session | null {
  return useSyncExternalStore(subscribeToSession, getSession);
}
