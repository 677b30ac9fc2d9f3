import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { restoreLanguagePreference } from '@/locales/languagePreference';
import { queryClient } from '@/services/api/queryClient';
import { endSession } from '@/services/session/sessionStore';

import { fakeApi } from './fakeApi';

configure({ asyncUtilTimeout: 15_000 });

// An infinite gcTime starts no timer, which would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  fakeApi.reset();
  onlineManager.setOnline(true);
  await endSession();
  await AsyncStorage.clear();
  await restoreLanguagePreference();
});
