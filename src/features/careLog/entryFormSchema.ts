import { z } from 'zod';

import { i18n } from '@/locales/i18n';
import { parseSeoulDay } from '@/utils/seoulTime';
import { createTextSchema } from '@/utils/textSchema';

export const MAX_VALUE_LENGTH = 500;
export const EARLIEST_ENTRY_DATE = parseSeoulDay('2010-01-01');

// A time picker keeps the seconds of its initial value, so the current minute can be ahead.
const FUTURE_TOLERANCE_MS = 60_000;

export const entryFormSchema = z
  .object({
    dogIds: z.array(z.string()).min(1, { error: () => i18n.t('careLog.form.dogRequired') }),
    type: z.enum(['poop', 'pee', 'meal', 'walk', 'note', 'photo']),
    value: createTextSchema(0, MAX_VALUE_LENGTH),
    at: z.date().refine((at) => at.getTime() <= Date.now() + FUTURE_TOLERANCE_MS, {
      error: () => i18n.t('careLog.form.timeInFuture'),
    }),
  })
  .refine(({ type, value }) => type !== 'note' || value !== '', {
    path: ['value'],
    error: () => i18n.t('common.validation.required'),
  });

export type EntryFormValues = z.infer<typeof entryFormSchema>;
