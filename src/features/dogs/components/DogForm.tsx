import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormCard,
  FormChoiceField,
  FormDateField,
  FormTextField,
  useFormSubmission,
} from '@/components/form';
import { FormLayout } from '@/components/layout';
import type { HeaderProps } from '@/components/layout/Header';
import { FormPhotoField } from '@/features/media/components/FormPhotoField';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getResponseData, httpClient, type Schemas } from '@/services/api/client';
import { parseSeoulDay } from '@/utils/seoulTime';

import {
  DOG_SIZES,
  dogFormSchema,
  getDogFormDefaults,
  getSizeClass,
  MAX_BREED_LENGTH,
  MAX_NAME_LENGTH,
  parseWeight,
  type DogFormValues,
} from '../dogFormSchema';
import { cacheDog, type Dog } from '../queries';

const EARLIEST_BIRTHDAY = parseSeoulDay('1995-01-01');

type DogFormProps = HeaderProps & {
  /** Omit it to add a dog. */
  dog?: Dog;
  introduction?: ReactNode;
  secondaryAction?: ReactNode;
  onSaved: () => void;
};

export function DogForm({
  dog,
  introduction,
  onSaved,
  ...screenProps
}: DogFormProps): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const form = useForm<DogFormValues, unknown, Schemas['DogFields']>({
    resolver: zodResolver(dogFormSchema),
    defaultValues: getDogFormDefaults(dog),
    mode: 'onTouched',
  });
  const { control, setValue } = form;

  const weightKg = parseWeight(useWatch({ control, name: 'weightKg' }));
  const sizeOfWeight = weightKg ? getSizeClass(weightKg) : null;
  useEffect(() => {
    if (sizeOfWeight) setValue('size', sizeOfWeight, { shouldValidate: true });
  }, [setValue, sizeOfWeight]);

  const submission = useFormSubmission(form, {
    save: (body, creationId) =>
      getResponseData(
        dog
          ? httpClient.PUT('/dogs/{dog_id}', { params: { path: { dog_id: dog.id } }, body })
          : httpClient.POST('/dogs', { body: { ...body, id: creationId } }),
      ),
    isLongForm: true,
    onSaved(savedDog) {
      cacheDog(savedDog);
      onSaved();
    },
  });

  return (
    <FormLayout {...screenProps} submitLabel={t('common.save')} {...submission}>
      {introduction}
      <FormCard>
        <FormTextField
          control={control}
          name="name"
          label={t('dogs.form.name')}
          placeholder={t('dogs.form.namePlaceholder')}
          characterLimit={MAX_NAME_LENGTH}
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="weightKg"
          label={t('dogs.form.weight')}
          hint={t('dogs.form.weightHint')}
          suffix="kg"
          keyboardType="decimal-pad"
          isOptional
        />
        <FormChoiceField
          control={control}
          name="size"
          label={t('dogs.form.size')}
          hint={t(sizeOfWeight ? 'dogs.form.sizeFromWeight' : 'dogs.form.sizeHint')}
          options={(sizeOfWeight ? [sizeOfWeight] : DOG_SIZES).map((size) => ({
            value: size,
            label: t(`common.dogSizes.${size}`),
          }))}
        />
      </FormCard>
      <FormCard title={t('dogs.form.profile')}>
        <FormPhotoField
          control={control}
          name="photoUrl"
          label={t('dogs.form.photo')}
          maxCount={1}
          isOptional
        />
        <FormTextField
          control={control}
          name="breed"
          label={t('dogs.form.breed')}
          placeholder={t('dogs.form.breedPlaceholder')}
          characterLimit={MAX_BREED_LENGTH}
          isOptional
        />
        <FormDateField
          control={control}
          name="birthday"
          label={t('dogs.form.birthday')}
          placeholder={t('dogs.form.birthdayPlaceholder')}
          clearLabel={t('dogs.form.clearBirthday')}
          minimumDate={EARLIEST_BIRTHDAY}
          maximumDate={currentTime}
          isOptional
        />
      </FormCard>
    </FormLayout>
  );
}
