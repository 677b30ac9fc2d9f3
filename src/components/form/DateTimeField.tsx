import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';
import { formatDate, formatTime } from '@/utils/seoulTime';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

type DateTimeFieldProps = FieldProps &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> & {
    value: Date | null;
    onChange: (value: Date) => void;
    placeholder?: string;
  };

/** Shows a date or a time in Asia/Seoul, and opens the platform's picker. */
export function DateTimeField({
  mode,
  minimumDate,
  maximumDate,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useDeviceServices();
  const [initialPickerValue, setInitialPickerValue] = useState<Date | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatTime;

  function openPicker(): void {
    Keyboard.dismiss();
    setInitialPickerValue(value ?? maximumDate ?? new Date());
  }

  function confirmValue(pickedValue: Date): void {
    setInitialPickerValue(null);
    onChange(pickedValue);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={value ? formatValue(value) : undefined}
        onPress={openPicker}
      />
      {initialPickerValue && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={initialPickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setInitialPickerValue(null)}
        />
      )}
    </>
  );
}
