import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { z } from 'zod';

import {
  MAX_FREE_TEXT_LENGTH,
  placeFormSchema,
  toPlaceDescription,
  type PlaceFormValues,
} from '@/features/placeForm/placeFormValues';
import type { Schemas } from '@/services/api/client';
import { createTextSchema } from '@/utils/textSchema';

export type Proposal = Schemas['ErrorReportRequest']['proposal'];
export type ReportedField = Proposal['field'];
export type ErrorReportValues = PlaceFormValues & { note: string };

const VALIDATED_INPUTS: Partial<Record<ReportedField, (keyof PlaceFormValues)[]>> = {
  name: ['name'],
  address: ['address'],
  phone: ['phone'],
  hours: ['hours'],
  pet_policy: ['weightLimitKg', 'petPolicy'],
};

/** Validates only the inputs on screen, since imported values may exceed the form's limits. */
export function createErrorReportSchema(
  field: ReportedField,
): z.ZodType<ErrorReportValues, ErrorReportValues> {
  const visibleSchema = z.object({
    ...pick(placeFormSchema.shape, VALIDATED_INPUTS[field] ?? []),
    note: createTextSchema(0, MAX_FREE_TEXT_LENGTH),
  });
  return z.custom<ErrorReportValues>().superRefine((values, context) => {
    for (const { path, message } of visibleSchema.safeParse(values).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
  });
}

export function buildProposal(field: ReportedField, values: PlaceFormValues): Proposal {
  const place = toPlaceDescription(values);
  switch (field) {
    case 'name':
      return { field, name: place.name };
    case 'category':
      return { field, category: place.category };
    case 'address':
      return { field, address: place.address };
    case 'location':
      return { field, lat: place.lat, lon: place.lon };
    case 'phone':
      return { field, phone: place.phone };
    case 'hours':
      return { field, ...pick(place, 'hours', 'holidayHours', 'closureRules') };
    case 'pet_policy':
      return { field, ...pick(place, 'admissionPolicy', 'petPolicy') };
    case 'parking':
      return { field, parking: place.parking };
    case 'closed':
    case 'no_dogs':
      return { field };
  }
}

/** Whether the report states a fact about the place and so needs no new value. */
export function isStatusReport(field: ReportedField): field is 'closed' | 'no_dogs' {
  return field === 'closed' || field === 'no_dogs';
}

export function proposesChange(
  field: ReportedField,
  currentValues: PlaceFormValues,
  proposedValues: PlaceFormValues,
): boolean {
  return (
    isStatusReport(field) ||
    !isEqual(buildProposal(field, currentValues), buildProposal(field, proposedValues))
  );
}
