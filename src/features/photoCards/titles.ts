import type { IconName } from '@/components/common';
import type { Tone } from '@/constants';
import type { Schemas } from '@/services/api/client';

export type Title = Schemas['Title'];
export type PhotoCard = Schemas['PhotoCard'];

export const titleAppearances: Record<Title, { icon: IconName; tone: Tone }> = {
  first_sniff: { icon: 'sparkles', tone: 'success' },
  regular: { icon: 'paw', tone: 'primary' },
  local_legend: { icon: 'crown', tone: 'cream' },
};
