import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { colors, radii } from '@/constants';
import { weekdays } from '@/features/places/hoursFormat';

import type { Weekday } from './hoursDraft';

type WeekdayTogglesProps = {
  selectedDays: readonly Weekday[];
  onPress: (day: Weekday) => void;
  role?: 'checkbox' | 'radio';
};

export function WeekdayToggles({
  selectedDays,
  onPress,
  role = 'checkbox',
}: WeekdayTogglesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {weekdays.map((day) => {
        const isSelected = selectedDays.includes(day);
        return (
          <Touchable
            key={day}
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(day)}
            style={styles.target}
          >
            <View style={[styles.disc, isSelected && styles.selected]}>
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {t(`places.hours.weekdays.${day}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { justifyContent: 'center' },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
