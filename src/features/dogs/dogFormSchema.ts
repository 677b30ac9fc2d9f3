import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import { createPhotosSchema, getPhotoUrls, toFormPhotos } from '@/features/media/formPhotos';
import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';
import { getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';
import { createTextSchema } from '@/utils/textSchema';

import type { Dog } from './queries';

export const MAX_NAME_LENGTH = 20;
export const MAX_BREED_LENGTH = 30;
export const DOG_SIZES = ['small', 'medium', 'large'] as const;

const MIN_WEIGHT_KG = 0.1;
const MAX_WEIGHT_KG = 120;

/** Reads "4.2", "4,2", ".8" and "4.2 kg". Returns null for empty text and NaN for other text. */
export function parseWeight(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  if (!normalizedText) return null;
  const match = /^(\d+[.,]?\d*|[.,]\d+)\s*(kg|킬로|키로)?$/i.exec(normalizedText);
  return Number(match?.[1]?.replace(',', '.'));
}

/** Previews the size class that the server derives from a weight. */
export function getSizeClass(weightKg: number): Dog['size'] {
  if (weightKg < 10) return 'small';
  return weightKg < 25 ? 'medium' : 'large';
}

export const dogFormSchema = z
  .object({
    name: createTextSchema(1, MAX_NAME_LENGTH),
    size: z.enum(DOG_SIZES, { error: () => i18n.t('dogs.form.sizeRequired') }),
    weightKg: z
      .string()
      .transform(parseWeight)
      .refine((kg) => kg === null || (kg >= MIN_WEIGHT_KG && kg <= MAX_WEIGHT_KG), {
        error: () => i18n.t('dogs.form.invalidWeight', { min: MIN_WEIGHT_KG, max: MAX_WEIGHT_KG }),
      }),
    breed: createTextSchema(0, MAX_BREED_LENGTH),
    birthday: z.date().nullable(),
    photoUrl: createPhotosSchema(),
  })
  .transform((values): Schemas['DogFields'] => ({
    ...values,
    birthday: values.birthday && getSeoulDay(values.birthday),
    photoUrl: getPhotoUrls(values.photoUrl)[0] ?? null,
  }));

export type DogFormValues = z.input<typeof dogFormSchema>;

export function getDogFormDefaults(dog: Dog | undefined): DefaultValues<DogFormValues> {
  return {
    name: dog?.name ?? '',
    size: dog?.size,
    weightKg: String(dog?.weightKg ?? ''),
    breed: dog?.breed ?? '',
    birthday: dog?.birthday ? parseSeoulDay(dog.birthday) : null,
    photoUrl: toFormPhotos([dog?.photoUrl]),
  };
}
