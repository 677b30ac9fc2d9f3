import { getLocales } from 'expo-localization';

import { createI18n, type Language } from './createI18n';

export { languages, type Language } from './createI18n';

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
}

export const i18n = createI18n(getDeviceLanguage());

export function getLanguage(): Language {
  return i18n.language === 'ko' ? 'ko' : 'en';
}
