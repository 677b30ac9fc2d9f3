import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { appendParticle, particlePairs } from '@/utils/koreanParticles';

import * as en from './en';
import * as ko from './ko';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

export const languages = ['ko', 'en'] as const;
export type Language = (typeof languages)[number];

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  resources: {
    ko: { translation: { ...ko } },
    en: { translation: { ...en } satisfies Translation<typeof ko> },
  },
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

// Enables "{{name, 이/가}}" in resources.
for (const pair of particlePairs) {
  i18n.services.formatter?.add(pair, (word: string) => appendParticle(word, pair));
}

export function getLanguage(): Language {
  return i18n.language === 'ko' ? 'ko' : 'en';
}
