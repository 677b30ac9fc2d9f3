import { act, renderHook } from '@testing-library/react-native';

import { useCurrentTime } from './useCurrentTime';

afterEach(() => jest.useRealTimers());

test('advances once per interval', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T00:00:00Z') });
  const { result } = renderHook(() => useCurrentTime(60_000));

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toEqual(new Date('2027-01-10T00:01:00Z'));
});

test('advances at midnight, whenever it was mounted', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T23:59:55+09:00') });
  const { result } = renderHook(() => useCurrentTime());

  act(() => jest.advanceTimersByTime(5_000));

  expect(result.current).toEqual(new Date('2027-01-11T00:00:00+09:00'));
});
