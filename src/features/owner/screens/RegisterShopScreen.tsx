import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { PlaceFormCards } from '@/features/placeForm/components/PlaceFormCards';
import {
  placeFormSchema,
  toPlaceDescription,
  toPlaceFormValues,
  type PlaceFormValues,
} from '@/features/placeForm/placeFormValues';
import { SimilarPlacesNotice } from '@/features/placeReports/components/SimilarPlacesNotice';
import { usePrefilledAddress } from '@/features/placeReports/usePrefilledAddress';
import type { Coordinate } from '@/utils/mercator';

import { claimFormSchema, emptyClaimForm, toClaimEvidence } from '../claimForm';
import { ClaimFields } from '../components/ClaimFields';
import { registerShop } from '../queries';

const registrationSchema = placeFormSchema.extend(claimFormSchema.shape);

function NewPlaceCards(): ReactElement {
  usePrefilledAddress(useFormContext<PlaceFormValues>());
  return <PlaceFormCards nameNotice={<SimilarPlacesNotice />} />;
}

export function RegisterShopScreen({ route }: StaticScreenProps<Coordinate>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      ...toPlaceFormValues({ ...route.params, name: '', category: 'cafe' }),
      ...emptyClaimForm,
    },
    mode: 'onTouched',
  });
  const submission = useFormSubmission(form, {
    save: (values, id) =>
      registerShop({ id, ...toPlaceDescription(values), ...toClaimEvidence(values) }),
    isLongForm: true,
    successMessage: t('owner.claim.sent'),
    onSaved: (placeId) => navigation.dispatch(StackActions.replace('Shop', { placeId })),
  });
  return (
    <FormLayout
      title={t('owner.register.title')}
      submitLabel={t('owner.register.send')}
      {...submission}
    >
      <Banner tone="cream" icon="storefront" message={t('owner.register.introduction')} />
      <FormProvider {...form}>
        <ClaimFields />
        <NewPlaceCards />
      </FormProvider>
    </FormLayout>
  );
}
