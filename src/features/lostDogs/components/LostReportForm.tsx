import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { FormCard, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { DogChoiceField } from '@/features/dogs/components/DogChoiceField';
import type { Dog } from '@/features/dogs/queries';
import { FormPhotoField } from '@/features/media/components/FormPhotoField';
import { getPhotoUrls } from '@/features/media/formPhotos';
import { useNotificationPermission } from '@/features/notifications/hooks/useNotificationPermission';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProfile } from '@/providers/ProfileProvider';

import { reportSchema } from '../formSchemas';
import { useLocationPrefill } from '../hooks/useLocationPrefill';
import { createReport, useOpenReports } from '../queries';
import { ObservationFields } from './ObservationFields';
import { ReportPreviewSheet } from './ReportPreviewSheet';
import { ContactField, OptionalTextFields } from './ReportTextFields';

type LostReportFormProps = { dogs: Dog[]; initialDog: Dog };

export function LostReportForm({ dogs, initialDog }: LostReportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeArea } = useProfile();
  const currentTime = useCurrentTime();
  const { requestPermission } = useNotificationPermission();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(reportSchema),
    mode: 'onTouched',
    defaultValues: {
      dogId: initialDog.id,
      photos: [],
      lastSeen: homeArea,
      lastSeenAt: currentTime,
      landmark: '',
      description: '',
      contact: '',
    },
  });
  useLocationPrefill(form, 'lastSeen');
  const dogId = useWatch({ control: form.control, name: 'dogId' });
  const dog = dogs.find(({ id }) => id === dogId) ?? initialDog;
  const openReport = useOpenReports().find((report) => report.dog.id === dog.id);

  const { onSubmit, isSubmitting, submitError } = useFormSubmission(form, {
    save: ({ photos, lastSeenAt, ...fields }, id) =>
      createReport({
        ...fields,
        id,
        dogId: dog.id,
        lastSeenAt: lastSeenAt.toISOString(),
        photoUrl: getPhotoUrls(photos)[0],
      }).finally(() => setIsPreviewOpen(false)),
    successMessage: t('lostDogs.preview.submitted'),
    isLongForm: true,
    onSaved: (report) => {
      navigation.dispatch(StackActions.replace('LostReport', { reportId: report.id }));
      // Sightings arrive as pushes.
      void requestPermission();
    },
  });

  function selectDog([selectedId = dog.id]: string[]): void {
    form.setValue('dogId', selectedId);
    if (selectedId !== dog.id) form.resetField('photos');
  }

  return (
    <FormLayout
      title={t('lostDogs.reportAction')}
      submitLabel={t(openReport ? 'lostDogs.viewOpenReport' : 'lostDogs.form.preview')}
      onSubmit={
        openReport
          ? () => navigation.navigate('LostReport', { reportId: openReport.id })
          : form.handleSubmit(() => setIsPreviewOpen(true))
      }
      submitError={submitError}
    >
      <FormCard>
        <DogChoiceField
          label={t('lostDogs.form.dog')}
          dogs={dogs}
          value={[dog.id]}
          onChange={selectDog}
        />
        {!openReport && <ContactField control={form.control} />}
        {!openReport && !dog.photoUrl && (
          <FormPhotoField
            isOptional
            control={form.control}
            name="photos"
            maxCount={1}
            label={t('lostDogs.form.photo')}
            hint={t('lostDogs.form.photoHint')}
          />
        )}
      </FormCard>
      {openReport ? (
        <Banner message={t('lostDogs.form.alreadyOpen', { name: dog.name })} />
      ) : (
        <>
          <ObservationFields
            control={form.control}
            timeName="lastSeenAt"
            pointName="lastSeen"
            pointLabel={t('lostDogs.facts.where')}
            markerImage="lost_dog"
          />
          <FormCard title={t('lostDogs.form.details')}>
            <OptionalTextFields control={form.control} />
          </FormCard>
        </>
      )}
      {isPreviewOpen && (
        <ReportPreviewSheet
          dog={dog}
          control={form.control}
          isSubmitting={isSubmitting}
          onSubmit={onSubmit}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </FormLayout>
  );
}
