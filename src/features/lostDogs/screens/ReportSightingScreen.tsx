import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { FormCard, FormTextField, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { LostDogHeading } from '../components/LostDogHeading';
import { ObservationFields } from '../components/ObservationFields';
import { OpenReportBoundary } from '../components/OpenReportBoundary';
import { sightingSchema, textLimits } from '../formSchemas';
import { useLocationPrefill } from '../hooks/useLocationPrefill';
import { createSighting, type LostReport } from '../queries';

function SightingForm({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const form = useForm({
    resolver: zodResolver(sightingSchema),
    mode: 'onTouched',
    defaultValues: { location: null, seenAt: currentTime, note: '' },
  });
  useLocationPrefill(form, 'location');
  const submission = useFormSubmission(form, {
    save: ({ seenAt, ...fields }, id) =>
      createSighting(report.id, { ...fields, id, seenAt: seenAt.toISOString() }),
    successMessage: t('lostDogs.sightings.submitted'),
    isLongForm: true,
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormLayout
      title={t('lostDogs.sightings.formTitle')}
      submitLabel={t('lostDogs.sightings.submit')}
      {...submission}
    >
      <LostDogHeading dog={report.dog} />
      <Banner message={t('lostDogs.sightings.formNotice', { name: report.dog.name })} />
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
    </FormLayout>
  );
}

export function ReportSightingScreen({
  route,
}: StaticScreenProps<{ reportId: string }>): ReactElement {
  return (
    <OpenReportBoundary reportId={route.params.reportId}>
      {(report) => <SightingForm report={report} />}
    </OpenReportBoundary>
  );
}
