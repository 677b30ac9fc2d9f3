import { z } from 'zod';

import { createPhotosSchema } from '@/features/media/formPhotos';
import { i18n } from '@/locales/i18n';
import type { Coordinate } from '@/utils/mercator';
import { createTextSchema } from '@/utils/textSchema';

export const textLimits = { landmark: 40, description: 1000, contact: 80, note: 200 } as const;

const pointSchema = z
  .custom<Coordinate | null>()
  .refine((point) => point !== null, { error: () => i18n.t('lostDogs.form.pointRequired') });

const observationTimeSchema = z.date().refine((time) => time <= new Date(), {
  error: () => i18n.t('lostDogs.apiErrors.observed_in_future'),
});

export const reportTextsSchema = z.object({
  landmark: createTextSchema(0, textLimits.landmark),
  description: createTextSchema(0, textLimits.description),
  contact: createTextSchema(1, textLimits.contact),
});

export const reportSchema = reportTextsSchema.extend({
  dogId: z.string(),
  photos: createPhotosSchema(),
  lastSeen: pointSchema,
  lastSeenAt: observationTimeSchema,
});

export const sightingSchema = z.object({
  location: pointSchema,
  seenAt: observationTimeSchema,
  note: createTextSchema(0, textLimits.note),
});

export type ReportFormValues = z.input<typeof reportSchema>;
export type ReportDraft = z.output<typeof reportSchema>;
