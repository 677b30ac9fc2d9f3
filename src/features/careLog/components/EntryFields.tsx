import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField, FormCard, FormChoiceField, FormTextField } from '@/components/form';
import { DogChoiceField } from '@/features/dogs/components/DogChoiceField';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { EARLIEST_ENTRY_DATE, MAX_VALUE_LENGTH, type EntryFormValues } from '../entryFormSchema';
import { counterTypes, entryStyles } from '../entryTypes';

const TYPES_WITHOUT_PHOTO = [...counterTypes, 'walk', 'note'] as const;

type EntryFieldsProps = { control: Control<EntryFormValues>; isNew: boolean };

/** The dog and the type of a stored entry cannot change. */
export function EntryFields({ control, isNew }: EntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { dogs } = useDogSelection();
  const currentTime = useCurrentTime();
  const type = useWatch({ control, name: 'type' });
  const dogIds = useController({ control, name: 'dogIds' });
  const at = useController({ control, name: 'at' });
  const timeProps = { value: at.field.value, onChange: at.field.onChange };
  return (
    <>
      <FormCard>
        {isNew && dogs.length > 1 && (
          <DogChoiceField
            label={t('careLog.form.dogs')}
            dogs={dogs}
            value={dogIds.field.value}
            onChange={dogIds.field.onChange}
            error={dogIds.fieldState.error?.message}
            isMultiple
          />
        )}
        {isNew && type !== 'photo' && (
          <FormChoiceField
            control={control}
            name="type"
            label={t('careLog.form.type')}
            options={TYPES_WITHOUT_PHOTO.map((value) => ({
              value,
              label: t(`careLog.types.${value}`),
              icon: entryStyles[value].icon,
            }))}
          />
        )}
        <FormTextField
          control={control}
          name="value"
          label={t('careLog.form.value')}
          placeholder={t(`careLog.form.placeholders.${type}`)}
          characterLimit={MAX_VALUE_LENGTH}
          multiline={type === 'note'}
          isOptional={type !== 'note'}
        />
      </FormCard>
      <FormCard>
        <DateTimeField
          {...timeProps}
          mode="time"
          label={t('careLog.form.time')}
          error={at.fieldState.error?.message}
        />
        <DateTimeField
          {...timeProps}
          mode="date"
          label={t('careLog.form.date')}
          minimumDate={EARLIEST_ENTRY_DATE}
          maximumDate={currentTime}
        />
      </FormCard>
    </>
  );
}
