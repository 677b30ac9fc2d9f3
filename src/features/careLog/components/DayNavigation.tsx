import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Text } from '@/components/common';
import { useAndroidBack } from '@/components/modal';
import { colors, radii, spacing } from '@/constants';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { formatMonthDay, getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

import { shiftDay } from '../days';
import { EARLIEST_ENTRY_DATE } from '../entryFormSchema';
import type { LogDaySelection } from '../hooks/useLogDay';

export function CalendarButton({ day, today, onChange }: LogDaySelection): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(getSeoulDay(date));
  }

  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('careLog.days.choose')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={t('careLog.days.choose')}
          mode="date"
          value={parseSeoulDay(day)}
          minimumDate={EARLIEST_ENTRY_DATE}
          maximumDate={parseSeoulDay(today, '23:59')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** Shown on a past day. Android's back button returns to today. */
export function PastDayBar({ day, today, onChange }: LogDaySelection): ReactElement {
  const { t } = useTranslation();
  useAndroidBack(useIsFocused(), () => onChange(today));
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t('careLog.days.previous')}
        size={20}
        onPress={() => onChange(shiftDay(day, -1))}
      />
      <Text role="heading" variant="button" align="center" style={styles.date}>
        {formatMonthDay(parseSeoulDay(day))}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('careLog.days.next')}
        size={20}
        onPress={() => onChange(shiftDay(day, 1))}
      />
      <Button
        label={t('careLog.days.today')}
        variant="text"
        size="small"
        onPress={() => onChange(today)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  date: { flex: 1 },
});
