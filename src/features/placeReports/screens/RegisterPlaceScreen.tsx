import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { PlaceFormCards } from '@/features/placeForm/components/PlaceFormCards';
import {
  placeFormSchema,
  toPlaceDescription,
  toPlaceFormValues,
} from '@/features/placeForm/placeFormValues';
import { useRegionQuery } from '@/features/placeForm/useRegionQuery';
import type { PlaceCategory } from '@/features/places/types';
import { getErrorMessage, hasErrorCode } from '@/services/api/errors';
import type { Coordinate } from '@/utils/mercator';

import { SimilarPlacesNotice } from '../components/SimilarPlacesNotice';
import { registerPlace } from '../queries';
import { usePrefilledAddress } from '../usePrefilledAddress';

type RegisterPlaceParams = Coordinate & { name?: string; category?: PlaceCategory };

export function RegisterPlaceScreen({
  route,
}: StaticScreenProps<RegisterPlaceParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lat, lon, name = '', category = 'cafe' } = route.params;
  const form = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: toPlaceFormValues({ lat, lon, name, category }),
    mode: 'onTouched',
  });
  usePrefilledAddress(form);
  const [currentLat, currentLon] = useWatch({ control: form.control, name: ['lat', 'lon'] });
  const regionError = useRegionQuery({ lat: currentLat, lon: currentLon }).error;
  const submission = useFormSubmission(form, {
    save: (values, id) => registerPlace({ id, ...toPlaceDescription(values) }),
    isLongForm: true,
    successMessage: t('placeReports.register.saved'),
    onSaved: (placeId) => navigation.dispatch(StackActions.replace('PlaceDetail', { placeId })),
  });

  return (
    <FormLayout
      title={t('placeReports.register.title')}
      submitLabel={t('common.save')}
      {...submission}
    >
      {hasErrorCode(regionError, 'outside_korea') ? (
        <Banner tone="danger" message={getErrorMessage(regionError)} />
      ) : (
        <Banner tone="primary" icon="paw" message={t('placeReports.register.introduction')} />
      )}
      <FormProvider {...form}>
        <PlaceFormCards nameNotice={<SimilarPlacesNotice />} />
      </FormProvider>
    </FormLayout>
  );
}
