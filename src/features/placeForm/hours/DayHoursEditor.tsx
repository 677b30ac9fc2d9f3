import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipList, Text } from '@/components/common';
import { DateTimeField } from '@/components/form';
import { spacing } from '@/constants';
import { formatTime, parseSeoulDay } from '@/utils/seoulTime';

import { DEFAULT_DAY_HOURS, findDayHoursError, isAllDay, type DayHours } from './hoursDraft';

// The time picker works on instants, so clock times are placed on an arbitrary day.
const REFERENCE_DAY = '2020-01-01';
const ALL_DAY_HOURS: DayHours = { open: '00:00', close: '24:00' };
const DEFAULT_BREAK = { breakStart: '15:00', breakEnd: '17:00' };

type DayHoursEditorProps = { value: DayHours; onChange: (dayHours: DayHours) => void };

export function DayHoursEditor({ value, onChange }: DayHoursEditorProps): ReactElement {
  const { t } = useTranslation();
  const { open, close } = value;
  const hasBreak = Boolean(value.breakStart);
  const errorCode = findDayHoursError(value);

  function setTime(name: keyof DayHours, time: string): void {
    onChange({ ...value, [name]: name === 'close' && time === '00:00' ? '24:00' : time });
  }

  function renderTimeField(name: keyof DayHours, hint?: string): ReactElement {
    const time = value[name]?.replace('24:00', '00:00');
    return (
      <View style={styles.time}>
        <DateTimeField
          mode="time"
          label={t(`placeForm.hours.${name}`)}
          hint={hint}
          value={parseSeoulDay(REFERENCE_DAY, time)}
          onChange={(instant) => setTime(name, formatTime(instant))}
        />
      </View>
    );
  }

  return (
    <View style={styles.editor}>
      {!isAllDay(value) && (
        <View style={styles.row}>
          {renderTimeField('open')}
          {renderTimeField('close', close < open ? t('placeForm.hours.nextDay') : undefined)}
        </View>
      )}
      {hasBreak && (
        <View style={styles.row}>
          {renderTimeField('breakStart')}
          {renderTimeField('breakEnd')}
        </View>
      )}
      {errorCode && (
        <Text role="alert" variant="caption" color="danger">
          {t(`placeForm.hours.errors.${errorCode}`)}
        </Text>
      )}
      <ChipList isWrapping>
        <Chip
          role="checkbox"
          label={t('placeForm.hours.hasBreak')}
          icon={hasBreak ? 'checkmark' : 'add'}
          isSelected={hasBreak}
          onPress={() => onChange(hasBreak ? { open, close } : { open, close, ...DEFAULT_BREAK })}
        />
        <Chip
          role="checkbox"
          label={t('places.hours.allDay')}
          isSelected={isAllDay(value)}
          onPress={() => onChange(isAllDay(value) ? DEFAULT_DAY_HOURS : ALL_DAY_HOURS)}
        />
      </ChipList>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  time: { flex: 1 },
});
