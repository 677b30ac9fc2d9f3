import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { FormCard, useUnsavedChangesGuard } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { showToast } from '@/components/modal';
import { DogChoiceField } from '@/features/dogs/components/DogChoiceField';
import type { Dog } from '@/features/dogs/queries';
import { FormPhotoField } from '@/features/media/components/FormPhotoField';
import { getPhotoUrls } from '@/features/media/formPhotos';
import { useNotificationPermission } from '@/features/notifications/hooks/useNotificationPermission';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProfile } from '@/providers/ProfileProvider';
import { api } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';
import { setFieldErrors } from '@/services/api/fieldErrors';
import { invalidateRoutes } from '@/services/api/queryClient';

import { reportSchema, type ReportDraft } from '../formSchemas';
import { useLocationPrefill } from '../hooks/useLocationPrefill';
import { cacheReport, useOpenReports } from '../queries';
import { ObservationFields } from './ObservationFields';
import { ReportPreviewSheet } from './ReportPreviewSheet';
import { ReportTextFields } from './ReportTextFields';

export function LostReportForm({
  dogs,
  initialDog,
}: {
  dogs: Dog[];
  initialDog: Dog;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeArea } = useProfile();
  const currentTime = useCurrentTime();
  const { requestPermission } = useNotificationPermission();
  const [reportId] = useState(randomUUID);
  const [draft, setDraft] = useState<ReportDraft | null>(null);
  const [submitError, setSubmitError] = useState<string>();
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
  const { disableGuard } = useUnsavedChangesGuard(form.formState.isDirty);
  const dogId = useWatch({ control: form.control, name: 'dogId' });
  const dog = dogs.find(({ id }) => id === dogId) ?? initialDog;
  const openReport = useOpenReports().find((report) => report.dog.id === dog.id);

  const creation = api.useMutation('post', '/lost-reports', {
    onSuccess: (report) => {
      cacheReport(report);
      void invalidateRoutes('/dogs');
      disableGuard();
      navigation.dispatch(StackActions.replace('LostReport', { reportId: report.id }));
      showToast(t('lostDogs.preview.submitted'));
      // Sightings arrive as pushes.
      void requestPermission();
    },
    onError: (error) => {
      setFieldErrors(error, form);
      // The invalid field may be scrolled out of view.
      setSubmitError(getErrorMessage(error));
      void invalidateRoutes('/lost-reports');
    },
    onSettled: () => setDraft(null),
  });

  function submitDraft({ photos, lastSeenAt, ...fields }: ReportDraft): void {
    const [photoUrl] = getPhotoUrls(photos);
    creation.mutate({
      body: {
        ...fields,
        id: reportId,
        dogId: dog.id,
        lastSeenAt: lastSeenAt.toISOString(),
        photoUrl,
      },
    });
  }

  function selectDog([selectedId = dog.id]: string[]): void {
    form.setValue('dogId', selectedId);
    if (selectedId !== dog.id) form.resetField('photos');
  }

  const showPreview = form.handleSubmit(
    (values) => {
      setSubmitError(undefined);
      setDraft(values);
    },
    (errors) => setSubmitError(errors.lastSeen?.message ?? errors.photos?.message),
  );

  return (
    <FormScreen
      title={t('lostDogs.reportAction')}
      submitLabel={t(openReport ? 'lostDogs.viewOpenReport' : 'lostDogs.form.preview')}
      onSubmit={
        openReport
          ? () => navigation.navigate('LostReport', { reportId: openReport.id })
          : showPreview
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
        {!dog.photoUrl && !openReport && (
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
          <ReportTextFields control={form.control} />
        </>
      )}
      {draft && (
        <ReportPreviewSheet
          dog={dog}
          draft={draft}
          isSubmitting={creation.isPending}
          onSubmit={() => submitDraft(draft)}
          onClose={() => setDraft(null)}
        />
      )}
    </FormScreen>
  );
}
