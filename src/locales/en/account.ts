import type { account as source } from '../ko/account';
import type { Translation } from '../translation';

export const account: Translation<typeof source> = {
  sections: { activity: 'My activity', settings: 'Settings', about: 'About', account: 'Account' },
  language: 'Language',
  languages: { device: 'Auto', ko: '한국어', en: 'English' },
  recoveryCodeDescription: 'Needed when you change phones',
};
