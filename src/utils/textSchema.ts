import { z } from 'zod';

import { i18n } from '@/locales/i18n';

import { countGraphemes } from './graphemes';

/** A trimmed string of `minLength` to `maxLength` graphemes, with translated messages. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countGraphemes(text) >= minLength, {
      error: () =>
        minLength === 1
          ? i18n.t('common.validation.required')
          : i18n.t('common.validation.tooShort', { count: minLength }),
    })
    .refine((text) => countGraphemes(text) <= maxLength, {
      error: () => i18n.t('common.validation.tooLong', { count: maxLength }),
    });
}
