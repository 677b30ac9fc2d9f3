import type { Tone } from '@/constants';
import type { Schemas } from '@/services/api/client';

export type PostCategory = Schemas['PostCategory'];

export const POST_CATEGORIES = ['walkmate', 'trade', 'news'] as const satisfies PostCategory[];

export const categoryTones: Record<PostCategory, Tone> = {
  walkmate: 'success',
  trade: 'cream',
  news: 'primary',
};
