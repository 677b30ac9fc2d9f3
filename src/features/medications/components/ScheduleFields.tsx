import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCard, FormChoiceField, FormDateField, FormTextField } from '@/components/form';

import { REPEAT_OPTIONS, type MedicationFormValues } from '../medicationFormSchema';
import { TimesField } from './TimesField';

export function ScheduleFields({
  control,
}: {
  control: Control<MedicationFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const repeat = useWatch({ control, name: 'repeat' });
  return (
    <FormCard title={t('medications.form.schedule')}>
      <TimesField control={control} />
      <FormChoiceField
        control={control}
        name="repeat"
        label={t('medications.form.repeat')}
        options={REPEAT_OPTIONS.map((value) => ({
          value,
          label: t(`medications.form.repeatOptions.${value}`),
        }))}
      />
      {repeat !== 'daily' && (
        <FormTextField
          control={control}
          name="intervalCount"
          label={t('medications.form.interval')}
          suffix={t(`medications.form.intervalUnits.${repeat}`)}
          keyboardType="number-pad"
        />
      )}
      <FormDateField control={control} name="startDate" label={t('medications.form.startDate')} />
      <FormDateField
        control={control}
        name="endDate"
        label={t('medications.form.endDate')}
        placeholder={t('medications.form.noEndDate')}
        clearLabel={t('medications.form.clearEndDate')}
        isOptional
      />
    </FormCard>
  );
}
