import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, ListRow } from '@/components/common';
import { FormCard, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { AdmissionFields } from '@/features/placeForm/components/AdmissionFields';
import { BasicsCard, DetailCards } from '@/features/placeForm/components/PlaceFormCards';
import {
  placeFormSchema,
  toPlaceDescription,
  toPlaceFormValues,
} from '@/features/placeForm/placeFormValues';
import { sizeConditions } from '@/features/places/conditions';
import type { PlaceDetail } from '@/features/places/types';

import { updateShop } from '../queries';

const shopFormSchema = placeFormSchema.extend({ refusesDogs: z.boolean() });

function toShopFormValues(place: PlaceDetail): z.infer<typeof shopFormSchema> {
  const refusesDogs = sizeConditions.every((size) => place.admissionPolicy[size] === false);
  // A shop that admits dogs again starts from an unknown policy, and not from the refusals.
  const admissionPolicy = refusesDogs ? {} : place.admissionPolicy;
  return { ...toPlaceFormValues({ ...place, admissionPolicy }), refusesDogs };
}

/** The place form, with what an owner changes most often first. */
export function ShopForm({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(shopFormSchema),
    defaultValues: toShopFormValues(place),
    mode: 'onTouched',
  });
  const { field: refusal } = useController({ control: form.control, name: 'refusesDogs' });
  const { errors } = useFormState({ control: form.control });
  // An invalid field blocks saving, so the refusal does not hide it.
  const hasAdmissionError = Boolean(errors.weightLimitKg ?? errors.petPolicy);
  const submission = useFormSubmission(form, {
    save: (values) =>
      updateShop(place.id, { ...toPlaceDescription(values), admitsDogs: !values.refusesDogs }),
    isLongForm: true,
    successMessage: t('owner.edit.saved'),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormLayout title={t('owner.edit.title')} submitLabel={t('common.save')} {...submission}>
      <Banner tone="primary" icon="check-decagram" message={t('owner.edit.introduction')} />
      <FormProvider {...form}>
        <FormCard title={t('placeForm.cards.admission')}>
          <ListRow
            title={t('owner.edit.refusesDogs')}
            description={t('owner.edit.refusesDogsDescription')}
            toggle={{ isOn: refusal.value, onChange: refusal.onChange }}
          />
          {(!refusal.value || hasAdmissionError) && <AdmissionFields />}
        </FormCard>
        <DetailCards />
        <BasicsCard />
      </FormProvider>
    </FormLayout>
  );
}
