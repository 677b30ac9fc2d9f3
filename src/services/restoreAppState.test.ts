import AsyncStorage from '@react-native-async-storage/async-storage';

import { getLanguage } from '@/locales/i18n';
import { createFakeSecureStorage } from '@tests/fakeDeviceServices';

import { getAuthorizationHeaders } from './api/client';
import { restoreAppState } from './restoreAppState';

test('authorizes requests from the stored session, without rendering the app', async () => {
  await restoreAppState(createFakeSecureStorage({ session: '{"token":"stored","userId":"1"}' }));

  expect(getAuthorizationHeaders()).toEqual({ Authorization: 'Bearer stored' });
});

test.each([
  ['ko', 'ko'],
  ['device', 'en'],
  ['unsupported', 'en'],
])('applies the stored language preference %s', async (preference, expectedLanguage) => {
  await AsyncStorage.setItem('languagePreference', preference);

  await restoreAppState(createFakeSecureStorage());

  expect(getLanguage()).toBe(expectedLanguage);
});
