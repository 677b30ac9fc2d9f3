import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '@/locales/i18n';

beforeEach(async () => {
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
