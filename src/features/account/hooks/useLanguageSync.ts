import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { cacheProfile } from '@/features/auth/queries';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Language } from '@/locales/i18n';
import { useProfile } from '@/providers/ProfileProvider';
import { api } from '@/services/api/client';

/** Keeps the server's copy of the language, which it writes notifications in, equal to the app's. */
export function useLanguageSync(): void {
  const language = useTranslation().i18n.language as Language;
  const profileLanguage = useProfile().language;
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = api.useMutation('patch', '/me');

  useEffect(() => {
    if (!isOnline || language === profileLanguage) return;
    updateProfile({ body: { language } }, { onSuccess: cacheProfile });
  }, [isOnline, language, profileLanguage, updateProfile]);
}
