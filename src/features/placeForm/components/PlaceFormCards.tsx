import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/form';
import { FormPhotoField } from '@/features/media/components/FormPhotoField';

import type { PlaceFormValues } from '../placeFormValues';
import { AdmissionFields } from './AdmissionFields';
import {
  AddressField,
  CategoryField,
  HoursField,
  LocationField,
  NameField,
  ParkingField,
  PhoneField,
} from './fields';

type BasicsCardProps = { nameNotice?: ReactNode };

/** `nameNotice` follows the name. */
export function BasicsCard({ nameNotice }: BasicsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormCard title={t('placeForm.cards.basics')}>
      <NameField />
      {nameNotice}
      <CategoryField />
      <LocationField />
      <AddressField />
    </FormCard>
  );
}

export function DetailCards(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PlaceFormValues>();
  return (
    <>
      <FormCard title={t('placeForm.cards.hours')}>
        <HoursField />
      </FormCard>
      <FormCard title={t('placeForm.cards.more')}>
        <ParkingField />
        <PhoneField />
        <FormPhotoField control={control} name="photos" label={t('media.photos')} isOptional />
      </FormCard>
    </>
  );
}

/** Every field of the place form in the enclosing `FormProvider`. */
export function PlaceFormCards({ nameNotice }: BasicsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BasicsCard nameNotice={nameNotice} />
      <FormCard title={t('placeForm.cards.admission')} description={t('placeForm.onlyKnownFacts')}>
        <AdmissionFields />
      </FormCard>
      <DetailCards />
    </>
  );
}
