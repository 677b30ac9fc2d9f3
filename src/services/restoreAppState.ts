import { restoreLanguagePreference } from '@/locales/languagePreference';

import type { SecureStorage } from './device/secureStorage';
import { restoreSession, type Session } from './session/sessionStore';

/** Prepares `httpClient` and `i18n`. The app and every headless task call it first. */
export async function restoreAppState(secureStorage: SecureStorage): Promise<Session | null> {
  const [session] = await Promise.all([restoreSession(secureStorage), restoreLanguagePreference()]);
  return session;
}
