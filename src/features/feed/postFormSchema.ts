import { z } from 'zod';

import { createPhotosSchema, getPhotoUrls, toFormPhotos } from '@/features/media/formPhotos';
import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';
import { createTextSchema } from '@/utils/textSchema';
import { parseWholeNumber } from '@/utils/wholeNumber';

import { POST_CATEGORIES } from './categories';
import type { Post } from './queries';

export const MAX_POST_LENGTH = 2000;

export const postFormSchema = z
  .object({
    category: z.enum(POST_CATEGORIES),
    text: createTextSchema(2, MAX_POST_LENGTH),
    priceKrw: z.string(),
    photoUrls: createPhotosSchema(),
  })
  .refine(({ category, priceKrw }) => category !== 'trade' || parseWholeNumber(priceKrw) !== null, {
    path: ['priceKrw'],
    error: () => i18n.t('feed.editor.priceRequired'),
  })
  .transform(({ category, text, priceKrw, photoUrls }): Schemas['PostContent'] => ({
    category,
    text,
    priceKrw: category === 'trade' ? parseWholeNumber(priceKrw) : null,
    photoUrls: getPhotoUrls(photoUrls),
  }));

export type PostFormValues = z.input<typeof postFormSchema>;

export function toPostFormValues(post: Partial<Post>): PostFormValues {
  return {
    category: post.category ?? 'walkmate',
    text: post.text ?? '',
    priceKrw: post.priceKrw?.toString() ?? '',
    photoUrls: toFormPhotos(post.photoUrls ?? []),
  };
}
