import { z } from 'zod';

import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';
import { getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';
import { createTextSchema } from '@/utils/textSchema';

import type { Medication } from './queries';

export const MAX_TEXT_LENGTH = 30;
export const MAX_TIMES_PER_DAY = 8;
export const REPEAT_OPTIONS = ['daily', 'day', 'month'] as const;

const MAX_INTERVAL_COUNT = 365;

function isValidIntervalCount(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_INTERVAL_COUNT;
}

export const medicationFormSchema = z
  .object({
    dogId: z.string(),
    name: createTextSchema(1, MAX_TEXT_LENGTH),
    dose: createTextSchema(0, MAX_TEXT_LENGTH),
    times: z.array(z.string()).min(1, { error: () => i18n.t('medications.form.timeRequired') }),
    repeat: z.enum(REPEAT_OPTIONS),
    intervalCount: z.string().normalize('NFKC').trim(),
    startDate: z.date(),
    endDate: z.date().nullable(),
    active: z.boolean(),
  })
  .refine(
    ({ repeat, intervalCount }) => repeat === 'daily' || isValidIntervalCount(intervalCount),
    {
      path: ['intervalCount'],
      error: () => i18n.t('medications.form.invalidInterval', { max: MAX_INTERVAL_COUNT }),
    },
  )
  .refine(({ startDate, endDate }) => !endDate || getSeoulDay(endDate) >= getSeoulDay(startDate), {
    path: ['endDate'],
    error: () => i18n.t('medications.apiErrors.end_before_start'),
  });

export type MedicationFormValues = z.infer<typeof medicationFormSchema>;

export function getMedicationFormDefaults(
  dogId: string,
  medication: Medication | undefined,
): MedicationFormValues {
  const { intervalUnit = 'day', intervalCount = 1, startDate, endDate } = medication ?? {};
  return {
    dogId,
    name: medication?.name ?? '',
    dose: medication?.dose ?? '',
    times: medication?.times ?? [],
    repeat: intervalUnit === 'day' && intervalCount === 1 ? 'daily' : intervalUnit,
    intervalCount: String(intervalCount),
    startDate: startDate ? parseSeoulDay(startDate) : new Date(),
    endDate: endDate ? parseSeoulDay(endDate) : null,
    active: medication?.active ?? true,
  };
}

export function toMedicationFields(values: MedicationFormValues): Schemas['MedicationFields'] {
  const { name, dose, times, repeat, active } = values;
  return {
    name,
    dose,
    times,
    active,
    intervalUnit: repeat === 'daily' ? 'day' : repeat,
    intervalCount: repeat === 'daily' ? 1 : Number(values.intervalCount),
    startDate: getSeoulDay(values.startDate),
    endDate: values.endDate && getSeoulDay(values.endDate),
  };
}
