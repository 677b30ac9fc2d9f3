import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './nativeSecureStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 0, setItemAsync: jest.fn() }));

test('stores items so that they are readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});
