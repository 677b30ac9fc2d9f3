import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ComponentType, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, QueryBoundary } from '@/components/common';
import { FormCard, FormTextField, useFormSubmission } from '@/components/form';
import { FormLayout, ScrollScreen } from '@/components/layout';
import { AdmissionFields } from '@/features/placeForm/components/AdmissionFields';
import * as fields from '@/features/placeForm/components/fields';
import { MAX_FREE_TEXT_LENGTH, toPlaceFormValues } from '@/features/placeForm/placeFormValues';
import { PlaceLine } from '@/features/places/components/PlaceLine';
import { usePlaceQuery } from '@/features/places/queries';
import type { PlaceDetail } from '@/features/places/types';
import { httpClient } from '@/services/api/client';

import {
  buildProposal,
  createErrorReportSchema,
  isStatusReport,
  proposesChange,
  type ErrorReportValues,
  type ReportedField,
} from '../proposals';

const EDITORS: Partial<Record<ReportedField, ComponentType>> = {
  name: fields.NameField,
  category: fields.CategoryField,
  address: fields.AddressField,
  location: fields.LocationField,
  phone: fields.PhoneField,
  hours: fields.HoursField,
  pet_policy: AdmissionFields,
  parking: fields.ParkingField,
};

export function ErrorReportScreen({
  route,
}: StaticScreenProps<{ placeId: string; field: ReportedField }>): ReactElement {
  const { t } = useTranslation();
  const placeQuery = usePlaceQuery(route.params.placeId);
  if (placeQuery.data) {
    return <ErrorReportForm place={placeQuery.data} field={route.params.field} />;
  }
  return (
    <ScrollScreen title={t('placeReports.errorReport.title')}>
      <QueryBoundary query={placeQuery} errorTitle={t('places.loadFailed')}>
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}

type ErrorReportFormProps = { place: PlaceDetail; field: ReportedField };

function ErrorReportForm({ place, field }: ErrorReportFormProps): ReactElement {
  const { t } = useTranslation();
  const [currentValues] = useState(() => toPlaceFormValues(place));
  const navigation = useNavigation();
  const form = useForm<ErrorReportValues>({
    resolver: zodResolver(createErrorReportSchema(field)),
    defaultValues: { ...currentValues, note: '' },
    mode: 'onTouched',
  });
  const hasChange = useWatch({
    control: form.control,
    compute: (values) => proposesChange(field, currentValues, values),
  });
  const submission = useFormSubmission(form, {
    // It needs no client id: a report replaces the user's pending one on the same field.
    save: (values) =>
      httpClient.POST('/error-reports', {
        body: { placeId: place.id, proposal: buildProposal(field, values), note: values.note },
      }),
    successMessage: t('placeReports.errorReport.sent'),
    onSaved: () => navigation.goBack(),
  });

  const Editor = EDITORS[field];
  return (
    <FormLayout
      title={t('placeReports.errorReport.title')}
      submitLabel={t('placeReports.errorReport.send')}
      isSubmitDisabled={!hasChange}
      {...submission}
    >
      <PlaceLine placeId={place.id} />
      <FormCard
        title={t(`placeReports.fields.${field}`)}
        description={t(
          `placeReports.errorReport.descriptions.${isStatusReport(field) ? field : 'value'}`,
        )}
      >
        <FormProvider {...form}>{Editor && <Editor />}</FormProvider>
        <FormTextField
          control={form.control}
          name="note"
          label={t('placeReports.errorReport.note')}
          placeholder={t('placeReports.errorReport.notePlaceholder')}
          characterLimit={MAX_FREE_TEXT_LENGTH}
          multiline
          isOptional
        />
      </FormCard>
      <Banner tone="primary" message={t('placeReports.errorReport.process')} />
    </FormLayout>
  );
}
