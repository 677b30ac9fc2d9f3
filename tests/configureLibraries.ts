import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { queryClient } from '@/services/api/queryClient';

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
