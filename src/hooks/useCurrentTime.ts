import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = 30_000): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const refreshTime = (): void => setCurrentTime(new Date());
    const interval = setInterval(refreshTime, intervalMs);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return currentTime;
}
