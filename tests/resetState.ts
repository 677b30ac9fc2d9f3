import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync } from '@testing-library/react-native';

import { restoreLanguagePreference } from '@/locales/languagePreference';
import { cachePersister } from '@/services/api/cachePersistence';
import { endSession } from '@/services/session/sessionStore';

import { fakeApi } from './fakeApi';

beforeEach(async () => {
  // The persister is throttled, so it would write one test's cache during the next test.
  jest.spyOn(cachePersister, 'persistClient').mockImplementation(() => {});
  fakeApi.reset();
  onlineManager.setOnline(true);
  await endSession();
  await AsyncStorage.clear();
  await restoreLanguagePreference();
});

// The library's automatic cleanup first lets due timers update the tree outside act().
afterEach(cleanupAsync);
