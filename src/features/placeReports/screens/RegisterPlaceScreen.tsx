import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { useFormSubmission } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { PlaceFormCards } from '@/features/placeForm/components/PlaceFormCards';
import {
  placeFormSchema,
  toPlaceDescription,
  toPlaceFormValues,
} from '@/features/placeForm/placeFormValues';
import type { PlaceCategory } from '@/features/places/types';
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
  const submission = useFormSubmission(form, {
    save: (values, id) => registerPlace({ id, ...toPlaceDescription(values) }),
    successMessage: t('placeReports.register.saved'),
    onSaved: (placeId) => navigation.dispatch(StackActions.replace('PlaceDetail', { placeId })),
  });

  return (
    <FormScreen
      title={t('placeReports.register.title')}
      submitLabel={t('common.save')}
      {...submission}
    >
      <Banner tone="primary" icon="paw" message={t('placeReports.register.introduction')} />
      <FormProvider {...form}>
        <PlaceFormCards nameNotice={<SimilarPlacesNotice />} />
      </FormProvider>
    </FormScreen>
  );
}
