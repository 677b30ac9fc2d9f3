import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { FormCard, FormTextField, useUnsavedChangesGuard } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { showToast } from '@/components/modal';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { api } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';
import { setFieldErrors } from '@/services/api/fieldErrors';

import { LostDogHeading } from '../components/LostDogHeading';
import { LostReportBoundary } from '../components/LostReportBoundary';
import { ObservationFields } from '../components/ObservationFields';
import { sightingSchema, textLimits } from '../formSchemas';
import { useLocationPrefill } from '../hooks/useLocationPrefill';
import { createReportParams, type LostReport } from '../queries';

function SightingForm({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [sightingId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(sightingSchema),
    mode: 'onTouched',
    defaultValues: { location: null, seenAt: currentTime, note: '' },
  });
  useLocationPrefill(form, 'location');
  const { disableGuard } = useUnsavedChangesGuard(form.formState.isDirty);
  const creation = api.useMutation('post', '/lost-reports/{report_id}/sightings', {
    onSuccess: () => {
      disableGuard();
      navigation.goBack();
      showToast(t('lostDogs.sightings.submitted'));
    },
    onError: (error) => setFieldErrors(error, form),
  });

  const submitSighting = form.handleSubmit(({ seenAt, ...fields }) =>
    creation.mutate({
      ...createReportParams(report.id),
      body: { ...fields, id: sightingId, seenAt: seenAt.toISOString() },
    }),
  );

  return (
    <FormScreen
      title={t('lostDogs.sightings.formTitle')}
      submitLabel={t('lostDogs.sightings.submit')}
      onSubmit={submitSighting}
      isSubmitting={creation.isPending}
      submitError={creation.isError ? getErrorMessage(creation.error) : undefined}
    >
      <LostDogHeading dog={report.dog} />
      <ObservationFields
        control={form.control}
        timeName="seenAt"
        pointName="location"
        pointLabel={t('lostDogs.sightings.point')}
        markerImage="sighting"
        pickerCenter={report.lastSeen}
      />
      <FormCard>
        <FormTextField
          isOptional
          multiline
          control={form.control}
          name="note"
          label={t('lostDogs.sightings.note')}
          placeholder={t('lostDogs.sightings.notePlaceholder')}
          characterLimit={textLimits.note}
        />
      </FormCard>
      <Banner message={t('lostDogs.sightings.formNotice', { name: report.dog.name })} />
    </FormScreen>
  );
}

export function ReportSightingScreen({
  route,
}: StaticScreenProps<{ reportId: string }>): ReactElement {
  return (
    <LostReportBoundary reportId={route.params.reportId}>
      {(report) => <SightingForm report={report} />}
    </LostReportBoundary>
  );
}
