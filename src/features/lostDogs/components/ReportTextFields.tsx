import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormTextField } from '@/components/form';

import { textLimits, type reportTextsSchema } from '../formSchemas';

type ReportTexts = z.input<typeof reportTextsSchema>;
type TextFieldsProps<Values extends ReportTexts, Output> = {
  control: Control<Values, unknown, Output>;
};

export function ContactField<Values extends ReportTexts, Output>({
  control,
}: TextFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name={'contact' as FieldPath<Values>}
      label={t('lostDogs.facts.contact')}
      placeholder={t('lostDogs.form.contactPlaceholder')}
      hint={t('lostDogs.form.contactHint')}
      autoComplete="tel"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function OptionalTextFields<Values extends ReportTexts, Output>({
  control,
}: TextFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        isOptional
        control={control}
        name={'landmark' as FieldPath<Values>}
        label={t('lostDogs.form.landmark')}
        placeholder={t('lostDogs.form.landmarkPlaceholder')}
        characterLimit={textLimits.landmark}
      />
      <FormTextField
        isOptional
        multiline
        control={control}
        name={'description' as FieldPath<Values>}
        label={t('lostDogs.facts.description')}
        placeholder={t('lostDogs.form.descriptionPlaceholder')}
        characterLimit={textLimits.description}
      />
    </>
  );
}
