import union from 'lodash/union';
import without from 'lodash/without';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, ChipList } from '@/components/common';
import { Field } from '@/components/form';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { formatTime, getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

import { MAX_TIMES_PER_DAY, type MedicationFormValues } from '../medicationFormSchema';

export function TimesField({ control }: { control: Control<MedicationFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  const { field, fieldState } = useController({ control, name: 'times' });
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const times = field.value;

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(parseSeoulDay(getSeoulDay(new Date()), times.length === 0 ? '08:00' : '20:00'));
  }

  function addTime(value: Date): void {
    setPickerValue(null);
    field.onChange(union(times, [formatTime(value)]).sort());
  }

  return (
    <Field
      label={t('medications.form.times')}
      hint={times.length > 0 ? t('medications.form.timesHint') : undefined}
      error={fieldState.error?.message}
    >
      <ChipList isWrapping>
        {times.map((time) => (
          <Chip
            key={time}
            label={time}
            trailingIcon="close"
            isSelected
            onPress={() => field.onChange(without(times, time))}
          />
        ))}
        {times.length < MAX_TIMES_PER_DAY && (
          <Chip label={t('medications.form.addTime')} icon="add" onPress={openPicker} />
        )}
      </ChipList>
      {pickerValue && (
        <DateTimePicker
          title={t('medications.form.addTime')}
          mode="time"
          value={pickerValue}
          onConfirm={addTime}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </Field>
  );
}
