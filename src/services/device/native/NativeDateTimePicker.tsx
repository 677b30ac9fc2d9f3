import SystemPicker from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/common';
import { Sheet } from '@/components/modal';
import { SEOUL_TIME_ZONE } from '@/utils/seoulTime';

import type { DateTimePickerProps } from '../dateTimePicker';

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosPickerSheet {...props} /> : <AndroidPickerDialog {...props} />;
}

function AndroidPickerDialog(props: DateTimePickerProps): ReactElement {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  // The library reopens the dialog, which discards the selection, whenever a prop changes.
  const [initialProps] = useState(() => ({
    mode: props.mode,
    value: props.value,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
    onValueChange: (_event: unknown, date: Date) => latestProps.current.onConfirm(date),
    onDismiss: () => latestProps.current.onCancel(),
  }));
  return <SystemPicker {...initialProps} timeZoneName={SEOUL_TIME_ZONE} is24Hour />;
}

function IosPickerSheet({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <SystemPicker
        {...pickerProps}
        display="spinner"
        locale={i18n.language}
        timeZoneName={SEOUL_TIME_ZONE}
        value={selectedValue}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.spinner}
      />
      <Button label={t('common.confirm')} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
