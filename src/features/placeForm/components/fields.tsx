/** The simple fields of the place form. Each reads the form from the enclosing `FormProvider`. */
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { FormChoiceField, FormTextField } from '@/components/form';
import { categoryIcons } from '@/constants';
import { PointField } from '@/features/map/components/PointField';
import { placeCategories } from '@/features/places/types';

import { HoursEditor } from '../hours/HoursEditor';
import { MAX_NAME_LENGTH, type PlaceFormValues } from '../placeFormValues';

const PARKING_OPTIONS = ['free', 'paid', 'available', 'none', 'unknown'] as const;

export function NameField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PlaceFormValues>();
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('placeForm.name')}
      placeholder={t('placeForm.namePlaceholder')}
      characterLimit={MAX_NAME_LENGTH}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PlaceFormValues>();
  return (
    <FormChoiceField
      control={control}
      name="category"
      label={t('placeForm.category')}
      options={placeCategories.map((category) => ({
        value: category,
        label: t(`places.categories.${category}`),
        icon: categoryIcons[category],
        iconColor: category,
      }))}
    />
  );
}

export function LocationField(): ReactElement {
  const { t } = useTranslation();
  const { field: latField, fieldState } = useController<PlaceFormValues, 'lat'>({ name: 'lat' });
  const { field: lonField } = useController<PlaceFormValues, 'lon'>({ name: 'lon' });
  const category = useWatch<PlaceFormValues, 'category'>({ name: 'category' });
  const coordinate = { lat: latField.value, lon: lonField.value };
  return (
    <PointField
      label={t('placeForm.location')}
      markerImage={category}
      value={coordinate}
      onChange={({ lat, lon }) => {
        lonField.onChange(lon);
        latField.onChange(lat);
      }}
      error={fieldState.error?.message}
    />
  );
}

export function AddressField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PlaceFormValues>();
  return (
    <FormTextField
      control={control}
      name="address"
      label={t('placeForm.address')}
      hint={t('placeForm.addressHint')}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

export function PhoneField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PlaceFormValues>();
  return (
    <FormTextField
      control={control}
      name="phone"
      label={t('placeForm.phone')}
      placeholder="02-000-0000"
      keyboardType="phone-pad"
      isOptional
    />
  );
}

export function ParkingField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PlaceFormValues>();
  return (
    <FormChoiceField
      control={control}
      name="parking"
      label={t('placeForm.parking')}
      options={PARKING_OPTIONS.map((value) => ({
        value,
        label: value === 'unknown' ? t('placeForm.notSure') : t(`places.parking.${value}`),
      }))}
    />
  );
}

export function HoursField(): ReactElement {
  const { field, fieldState } = useController<PlaceFormValues, 'hours'>({ name: 'hours' });
  return (
    <>
      <HoursEditor value={field.value} onChange={field.onChange} />
      {/* The editor shows the errors that the app detects beside their schedules. */}
      {fieldState.error?.type === 'server' && (
        <Text role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </Text>
      )}
    </>
  );
}
