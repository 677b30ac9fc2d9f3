import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDeviceLanguage, i18n, languages, type Language } from './i18n';

type LanguagePreference = Language | 'device';

const PREFERENCE_KEY = 'languagePreference';

let currentPreference: LanguagePreference = 'device';

async function applyPreference(preference: LanguagePreference): Promise<void> {
  currentPreference = preference;
  await i18n.changeLanguage(preference === 'device' ? getDeviceLanguage() : preference);
}

export function getLanguagePreference(): LanguagePreference {
  return currentPreference;
}

export async function saveLanguagePreference(preference: LanguagePreference): Promise<void> {
  await applyPreference(preference);
  await AsyncStorage.setItem(PREFERENCE_KEY, preference);
}

export async function restoreLanguagePreference(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(PREFERENCE_KEY);
  await applyPreference(languages.find((language) => language === storedValue) ?? 'device');
}
