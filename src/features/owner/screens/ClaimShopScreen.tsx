import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { PlaceLine } from '@/features/places/components/PlaceLine';
import { usePlaceQuery } from '@/features/places/queries';

import { claimFormSchema, emptyClaimForm, toClaimEvidence } from '../claimForm';
import { ClaimFields } from '../components/ClaimFields';
import { submitClaim, useShopsQuery } from '../queries';

export function ClaimShopScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { placeId } = route.params;
  const { data: place } = usePlaceQuery(placeId);
  const claim = useShopsQuery().data?.items.find((shop) => shop.place.id === placeId)?.claim;
  const openDashboard = (): void => navigation.dispatch(StackActions.popTo('Shop', { placeId }));
  const form = useForm({ resolver: zodResolver(claimFormSchema), defaultValues: emptyClaimForm });
  const submission = useFormSubmission(form, {
    save: (values, id) => submitClaim({ id, placeId, ...toClaimEvidence(values) }),
    isLongForm: true,
    successMessage: t('owner.claim.sent'),
    onSaved: openDashboard,
  });

  if (claim?.status === 'pending' || claim?.status === 'approved') {
    return (
      <FormLayout
        title={t('owner.claim.title')}
        submitLabel={t('owner.claim.showStatus')}
        onSubmit={openDashboard}
      >
        <PlaceLine placeId={placeId} />
        <Banner message={t('owner.apiErrors.claim_exists')} />
      </FormLayout>
    );
  }
  return (
    <FormLayout title={t('owner.claim.title')} submitLabel={t('owner.claim.send')} {...submission}>
      <PlaceLine placeId={placeId} />
      {claim?.reason ? (
        <Banner tone="danger" title={t('owner.status.reason')} message={claim.reason} />
      ) : null}
      {place?.isOwnerVerified && <Banner message={t('owner.claim.takeoverNotice')} />}
      {place?.ownReviewId ? <Banner message={t('owner.claim.ownReviewNotice')} /> : null}
      <FormProvider {...form}>
        <ClaimFields />
      </FormProvider>
    </FormLayout>
  );
}
