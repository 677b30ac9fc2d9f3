import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { restoreLanguagePreference } from '@/locales/languagePreference';
import { cachePersister } from '@/services/api/cachePersistence';
import { queryClient } from '@/services/api/queryClient';
import { endSession } from '@/services/session/sessionStore';

import { fakeApi } from './fakeApi';

configure({ asyncUtilTimeout: 15_000 });

// Garbage collection timers outlive a test, and must not keep Jest running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delay) => setInterval(callback, delay) as unknown as NodeJS.Timeout,
  clearInterval: (interval) => clearInterval(interval),
});

const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, retry: false },
});

beforeEach(async () => {
  // The persister is throttled, so it would write one test's cache during the next test.
  jest.spyOn(cachePersister, 'persistClient').mockImplementation(() => {});
  fakeApi.reset();
  onlineManager.setOnline(true);
  await endSession();
  await AsyncStorage.clear();
  await restoreLanguagePreference();
});
