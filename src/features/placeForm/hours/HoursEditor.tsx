import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, IconButton, Text } from '@/components/common';
import { ChoiceField } from '@/components/form';
import { spacing } from '@/constants';
import { weekdays } from '@/features/places/hoursFormat';

import { ClosureRulesField } from './ClosureRulesField';
import { DayHoursEditor } from './DayHoursEditor';
import {
  addSchedule,
  DEFAULT_DAY_HOURS,
  getUnscheduledDays,
  hasCustomHolidayHours,
  toggleDay,
  type HoursDraft,
  type Schedule,
  type Weekday,
} from './hoursDraft';
import { WeekdayToggles } from './WeekdayToggles';

type HoursEditorProps = { value: HoursDraft; onChange: (draft: HoursDraft) => void };

export function HoursEditor({ value, onChange }: HoursEditorProps): ReactElement {
  const { t } = useTranslation();
  const { schedules, unknownDays, holidayHours, closureRules } = value;
  const unscheduledDays = getUnscheduledDays(schedules);
  const changeDraft = (changes: Partial<HoursDraft>): void => onChange({ ...value, ...changes });

  function formatDays(days: readonly Weekday[]): string {
    if (days.length === weekdays.length) return t('placeForm.hours.everyDay');
    const sortedDays = weekdays.filter((day) => days.includes(day));
    return sortedDays.map((day) => t(`places.hours.weekdays.${day}`)).join(', ');
  }

  function removeSchedule(schedule: Schedule): void {
    const remainingSchedules = schedules.filter((other) => other !== schedule);
    if (remainingSchedules.length > 0) changeDraft({ schedules: remainingSchedules });
    else onChange({ schedules: [], unknownDays: [], holidayHours: null, closureRules: [] });
  }

  function renderSchedule(schedule: Schedule, index: number): ReactElement {
    return (
      <View key={index} testID="schedule" style={styles.schedule}>
        <View style={styles.scheduleHeader}>
          <Text
            variant="button"
            color={schedule.days.length > 0 ? 'text' : 'danger'}
            style={styles.scheduleTitle}
          >
            {formatDays(schedule.days) || t('placeForm.hours.errors.noDays')}
          </Text>
          <IconButton
            icon="trash-outline"
            label={t('placeForm.hours.remove')}
            size={20}
            color="textSecondary"
            onPress={() => removeSchedule(schedule)}
          />
        </View>
        <WeekdayToggles
          selectedDays={schedule.days}
          onPress={(day) => changeDraft({ schedules: toggleDay(schedules, index, day) })}
        />
        <DayHoursEditor
          value={schedule.dayHours}
          onChange={(dayHours) =>
            changeDraft({
              schedules: schedules.map((other) =>
                other === schedule ? { ...schedule, dayHours } : other,
              ),
            })
          }
        />
        <Divider />
      </View>
    );
  }

  const addButton = schedules.length < weekdays.length && (
    <Button
      label={t(schedules.length === 0 ? 'placeForm.hours.add' : 'placeForm.hours.addAnother')}
      icon="add"
      variant="secondary"
      size="medium"
      onPress={() => changeDraft({ schedules: addSchedule(schedules) })}
    />
  );
  if (schedules.length === 0) return <>{addButton}</>;

  const unknownDayCount = unscheduledDays.filter((day) => unknownDays.includes(day)).length;
  const isMixed = unknownDayCount > 0 && unknownDayCount < unscheduledDays.length;
  return (
    <>
      {schedules.map(renderSchedule)}
      {addButton}
      {unscheduledDays.length > 0 && (
        <ChoiceField
          label={formatDays(unscheduledDays)}
          options={[
            { value: false, label: t('places.hours.dayOff') },
            { value: true, label: t('placeForm.notSure') },
          ]}
          value={isMixed ? undefined : unknownDayCount > 0}
          onChange={(isUnknown) => changeDraft({ unknownDays: isUnknown ? unscheduledDays : [] })}
        />
      )}
      <ChoiceField<'closed' | 'custom' | 'unknown' | null>
        label={t('places.hours.holiday')}
        options={[
          { value: null, label: t('placeForm.hours.asUsual') },
          { value: 'closed', label: t('places.hours.dayOff') },
          { value: 'custom', label: t('placeForm.hours.differentHours') },
          { value: 'unknown', label: t('placeForm.notSure') },
        ]}
        value={hasCustomHolidayHours(holidayHours) ? 'custom' : holidayHours}
        onChange={(choice) =>
          changeDraft({ holidayHours: choice === 'custom' ? DEFAULT_DAY_HOURS : choice })
        }
      />
      {hasCustomHolidayHours(holidayHours) && (
        <DayHoursEditor
          value={holidayHours}
          onChange={(dayHours) => changeDraft({ holidayHours: dayHours })}
        />
      )}
      <ClosureRulesField
        value={closureRules}
        onChange={(rules) => changeDraft({ closureRules: rules })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: spacing.sm },
  scheduleHeader: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  scheduleTitle: { flex: 1 },
});
