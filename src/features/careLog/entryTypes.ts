import type { IconName } from '@/components/common';
import type { Tone } from '@/constants';
import type { Schemas } from '@/services/api/client';

export type LogEntry = Schemas['EntryResponse'];
export type EntryType = LogEntry['type'];

export const counterTypes = ['poop', 'pee', 'meal'] as const;
export type CounterType = (typeof counterTypes)[number];

export const entryStyles: Record<EntryType, { icon: IconName; tone: Tone }> = {
  poop: { icon: 'emoticon-poop', tone: 'cream' },
  pee: { icon: 'water', tone: 'primary' },
  meal: { icon: 'bowl', tone: 'success' },
  walk: { icon: 'walk', tone: 'success' },
  note: { icon: 'create', tone: 'cream' },
  photo: { icon: 'camera', tone: 'primary' },
};
