import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { FormCard, FormTextField, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { DogChoiceField } from '@/features/dogs/components/DogChoiceField';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useNotificationPermission } from '@/features/notifications/hooks/useNotificationPermission';
import { httpClient } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

import {
  getMedicationFormDefaults,
  MAX_TEXT_LENGTH,
  medicationFormSchema,
  toMedicationFields,
} from '../medicationFormSchema';
import type { Medication } from '../queries';
import { ScheduleFields } from './ScheduleFields';

type MedicationFormProps = { dogId: string; medication?: Medication };

export function MedicationForm({ dogId, medication }: MedicationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dogs } = useDogSelection();
  const { requestPermission } = useNotificationPermission();
  const form = useForm({
    resolver: zodResolver(medicationFormSchema),
    defaultValues: getMedicationFormDefaults(dogId, medication),
    mode: 'onTouched',
  });
  const { control } = form;
  const { field: dogField } = useController({ control, name: 'dogId' });
  const { field: activeField } = useController({ control, name: 'active' });

  const submission = useFormSubmission(form, {
    async save(values, creationId) {
      const body = toMedicationFields(values);
      await (medication
        ? httpClient.PUT('/medications/{medication_id}', {
            params: { path: { medication_id: medication.id } },
            body,
          })
        : httpClient.POST('/medications', {
            body: { ...body, id: creationId, dogId: values.dogId },
          }));
      await invalidateRoutes('/medications');
    },
    isLongForm: true,
    onSaved() {
      navigation.goBack();
      void requestPermission();
    },
  });

  return (
    <FormLayout
      title={t(medication ? 'medications.edit' : 'medications.add')}
      submitLabel={t('common.save')}
      {...submission}
    >
      <FormCard>
        {!medication && dogs.length > 1 && (
          <DogChoiceField
            label={t('medications.form.dog')}
            dogs={dogs}
            value={[dogField.value]}
            onChange={([chosenDogId]) => dogField.onChange(chosenDogId)}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t('medications.form.name')}
          placeholder={t('medications.form.namePlaceholder')}
          characterLimit={MAX_TEXT_LENGTH}
        />
        <FormTextField
          control={control}
          name="dose"
          label={t('medications.form.dose')}
          placeholder={t('medications.form.dosePlaceholder')}
          characterLimit={MAX_TEXT_LENGTH}
          isOptional
        />
      </FormCard>
      <ScheduleFields control={control} />
      {medication && (
        <ListRow
          title={t('medications.form.active')}
          description={t('medications.form.activeDescription')}
          toggle={{ isOn: activeField.value, onChange: activeField.onChange }}
        />
      )}
    </FormLayout>
  );
}
