import { createInstance, type i18n as I18n } from 'i18next';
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

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.use(initReactI18next).init({
    lng: language,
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
  return i18n;
}
