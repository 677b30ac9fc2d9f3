import type { Schemas } from '@/services/api/client';

export type EventPeriod = Schemas['EventPeriod'];
type EventPhase = 'upcoming' | 'running' | 'ended';
type RemainingTime = Record<'days' | 'hours' | 'minutes' | 'seconds', number>;

/** `endsAt` is exclusive. */
export function getEventPhase({ startsAt, endsAt }: EventPeriod, currentTime: Date): EventPhase {
  if (currentTime < new Date(startsAt)) return 'upcoming';
  return currentTime < new Date(endsAt) ? 'running' : 'ended';
}

/** Rounds up to a second, so that zero appears only at `deadline`. */
export function getRemainingTime(deadline: string, currentTime: Date): RemainingTime {
  const totalSeconds = Math.ceil((Date.parse(deadline) - currentTime.getTime()) / 1000);
  return {
    days: Math.floor(totalSeconds / 86_400),
    hours: Math.floor(totalSeconds / 3600) % 24,
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}
