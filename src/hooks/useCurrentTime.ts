import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Returns the time, refreshed when the app returns to the foreground and at each multiple of
 * `intervalMs` on the clock, so that a new minute or day is seen as it starts.
 */
export function useCurrentTime(intervalMs = 30_000): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      timeout = setTimeout(refreshTime, intervalMs - (Date.now() % intervalMs));
    }
    function refreshTime(): void {
      clearTimeout(timeout);
      setCurrentTime(new Date());
      scheduleRefresh();
    }
    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [intervalMs]);

  return currentTime;
}
