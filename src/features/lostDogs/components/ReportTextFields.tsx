import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormCard, FormTextField } from '@/components/form';

import { textLimits, type reportTextsSchema } from '../formSchemas';

export function ReportTextFields<Values extends z.input<typeof reportTextsSchema>, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FormCard title={t('lostDogs.form.details')}>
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
    </FormCard>
  );
}
