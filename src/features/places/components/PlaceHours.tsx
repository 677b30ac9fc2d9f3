import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';
import { getSeoulDay, toSeoulWallClock } from '@/utils/seoulTime';

import {
  formatClosureRules,
  formatDaySchedule,
  getWeekdaySchedule,
  weekdays,
} from '../hoursFormat';
import type { PlaceDetail } from '../types';
import { InformationRow } from './InformationRow';

type PlaceHoursProps = { place: PlaceDetail; fetchedAt: Date };

/** Today's hours. Pressing them shows the week. Renders nothing when no times are known. */
export function PlaceHours({ place, fetchedAt }: PlaceHoursProps): ReactElement | null {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const { hours, checkInTime, checkOutTime } = place;
  // `todayHours` describes the day of the response, which a cached place may have outlived.
  const isFetchedToday = getSeoulDay(fetchedAt) === getSeoulDay(currentTime);
  const notes = [
    hours &&
      (isFetchedToday
        ? t('places.hours.today', { hours: formatDaySchedule(place.todayHours) })
        : t('places.hours.weekly')),
    joinMetadata(
      checkInTime && t('places.hours.checkIn', { time: checkInTime }),
      checkOutTime && t('places.hours.checkOut', { time: checkOutTime }),
    ),
    place.hoursText,
  ].filter(Boolean);
  if (notes.length === 0) return null;

  const summary = (
    <InformationRow
      icon="time-outline"
      trailing={
        hours && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
        )
      }
    >
      {notes.map((note, index) => (
        <Text key={index} variant="bodySmall">
          {note}
        </Text>
      ))}
    </InformationRow>
  );
  if (!hours) return summary;

  const todayIndex = (toSeoulWallClock(currentTime).getDay() + 6) % 7;
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        {summary}
      </Touchable>
      {isExpanded && (
        <View style={styles.week}>
          {weekdays.map((weekday, index) => (
            <DayRow
              key={weekday}
              label={t(`places.hours.weekdays.${weekday}`)}
              hours={formatDaySchedule(getWeekdaySchedule(hours, weekday))}
              isToday={index === todayIndex}
            />
          ))}
          {place.holidayHours && (
            <DayRow
              label={t('places.hours.holiday')}
              hours={formatDaySchedule(place.holidayHours)}
            />
          )}
          {formatClosureRules(place.closureRules).map((rule) => (
            <Text key={rule} variant="bodySmall" color="danger">
              {rule}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

function DayRow({
  label,
  hours,
  isToday = false,
}: {
  label: string;
  hours: string;
  isToday?: boolean;
}): ReactElement {
  const textProps = {
    variant: 'bodySmall',
    weight: isToday ? 'bold' : 'regular',
    color: isToday ? 'text' : 'textSecondary',
  } as const;
  return (
    <View accessible style={styles.day}>
      <Text {...textProps} style={styles.dayLabel}>
        {label}
      </Text>
      <Text {...textProps} style={styles.dayHours}>
        {hours}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.xs, paddingLeft: 30, paddingBottom: spacing.sm },
  day: { flexDirection: 'row', gap: spacing.sm },
  dayLabel: { minWidth: 32 },
  dayHours: { flex: 1 },
});
