/** The session lives outside React, so that headless tasks share it with the screens. */
import { cachePersister } from '@/services/api/cachePersistence';
import { queryClient } from '@/services/api/queryClient';
import type { SecureStorage } from '@/services/device/secureStorage';

export type Session = { token: string; userId: string };

const SESSION_KEY = 'session';

const listeners = new Set<() => void>();
let currentSession: Session | null = null;
let sessionStorage: SecureStorage | undefined;

function publishSession(session: Session | null): void {
  currentSession = session;
  listeners.forEach((listener) => listener());
}

export function getSession(): Session | null {
  return currentSession;
}

/** Calls `listener` after each sign-in and sign-out. Returns the function that unsubscribes. */
export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Loads the session from `secureStorage`, which also receives all later changes. */
export async function restoreSession(secureStorage: SecureStorage): Promise<Session | null> {
  sessionStorage = secureStorage;
  const storedSession = await secureStorage.getItem(SESSION_KEY);
  const session: Session | null = storedSession ? JSON.parse(storedSession) : null;
  if (session?.token !== currentSession?.token) publishSession(session);
  return currentSession;
}

export async function startSession(session: Session): Promise<void> {
  await sessionStorage?.setItem(SESSION_KEY, JSON.stringify(session));
  publishSession(session);
}

/** Deletes the token and the account's cached responses. The device secret stays. */
export async function endSession(): Promise<void> {
  publishSession(null);
  queryClient.clear();
  await Promise.all([sessionStorage?.deleteItem(SESSION_KEY), cachePersister.removeClient()]);
}
