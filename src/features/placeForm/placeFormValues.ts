/** The one form behind registering, correcting and editing a place. */
import { z } from 'zod';

import { parseWeight } from '@/features/dogs/dogFormSchema';
import { createPhotosSchema, getPhotoUrls, toFormPhotos } from '@/features/media/formPhotos';
import type { PlaceCategory, PlaceDetail } from '@/features/places/types';
import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';
import { createTextSchema } from '@/utils/textSchema';

import {
  isValidHoursDraft,
  toHoursDraft,
  toPlaceHours,
  type HoursDraft,
  type PlaceHours,
} from './hours/hoursDraft';

export const MAX_NAME_LENGTH = 60;
export const MAX_FREE_TEXT_LENGTH = 500;
const MAX_ADDRESS_LENGTH = 200;
const MAX_PHONE_LENGTH = 24;
const MAX_WEIGHT_LIMIT_KG = 150;

function isValidWeightLimit(text: string): boolean {
  const weightKg = parseWeight(text);
  return weightKg === null || (weightKg > 0 && weightKg <= MAX_WEIGHT_LIMIT_KG);
}

export const placeFormSchema = z.object({
  name: createTextSchema(1, MAX_NAME_LENGTH),
  category: z.custom<PlaceCategory>(),
  lat: z.number(),
  lon: z.number(),
  address: createTextSchema(0, MAX_ADDRESS_LENGTH),
  phone: createTextSchema(0, MAX_PHONE_LENGTH),
  parking: z.custom<PlaceDetail['parking']>(),
  conditions: z.custom<Omit<Schemas['AdmissionPolicy'], 'weightLimit'>>(),
  weightLimitKg: z.string().refine(isValidWeightLimit, {
    error: () => i18n.t('placeForm.invalidWeight', { limit: MAX_WEIGHT_LIMIT_KG }),
  }),
  isWeightLimitInclusive: z.boolean(),
  petPolicy: createTextSchema(0, MAX_FREE_TEXT_LENGTH),
  hours: z.custom<HoursDraft>().refine(isValidHoursDraft),
  photos: createPhotosSchema(),
});

export type PlaceFormValues = z.infer<typeof placeFormSchema>;

type RequiredFields = Pick<PlaceDetail, 'name' | 'category' | 'lat' | 'lon'>;

type PlaceDescription = RequiredFields &
  PlaceHours &
  Pick<
    PlaceDetail,
    'address' | 'phone' | 'parking' | 'petPolicy' | 'admissionPolicy' | 'photoUrls'
  >;

export function toPlaceFormValues(
  place: RequiredFields & Partial<PlaceDescription>,
): PlaceFormValues {
  const { name, category, lat, lon, hours = null, holidayHours = null, closureRules = [] } = place;
  const { weightLimit, ...conditions } = place.admissionPolicy ?? {};
  return {
    name,
    category,
    lat,
    lon,
    address: place.address ?? '',
    phone: place.phone ?? '',
    parking: place.parking ?? 'unknown',
    conditions,
    weightLimitKg: weightLimit ? String(weightLimit.kg) : '',
    isWeightLimitInclusive: weightLimit?.isInclusive ?? true,
    petPolicy: place.petPolicy ?? '',
    hours: toHoursDraft({ hours, holidayHours, closureRules }),
    photos: toFormPhotos(place.photoUrls ?? []),
  };
}

export function toPlaceDescription(values: PlaceFormValues): PlaceDescription {
  const { name, category, lat, lon, address, parking } = values;
  const kg = parseWeight(values.weightLimitKg);
  const weightLimit = kg ? { kg, isInclusive: values.isWeightLimitInclusive } : null;
  return {
    name,
    category,
    lat,
    lon,
    address,
    parking,
    phone: values.phone || null,
    petPolicy: values.petPolicy || null,
    admissionPolicy: { ...values.conditions, weightLimit },
    ...toPlaceHours(values.hours),
    photoUrls: getPhotoUrls(values.photos),
  };
}
