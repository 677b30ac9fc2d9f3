import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getSeoulDay } from '@/utils/seoulTime';

export type LogDaySelection = { day: string; today: string; onChange: (day: string) => void };

/** The day on screen. Leaving the app returns to today, which a reminder or a widget opens. */
export function useLogDay(): LogDaySelection {
  const today = getSeoulDay(useCurrentTime());
  const [pastDay, setPastDay] = useState<string | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setPastDay(null);
    });
    return () => subscription.remove();
  }, []);

  return { day: pastDay ?? today, today, onChange: (day) => setPastDay(day < today ? day : null) };
}
