import { act, renderHook } from '@testing-library/react-native';

import { useCurrentTime } from './useCurrentTime';

afterEach(() => jest.useRealTimers());

test('advances once per interval', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T00:00:00Z') });
  const { result } = renderHook(() => useCurrentTime(60_000));

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toEqual(new Date('2027-01-10T00:01:00Z'));
});
