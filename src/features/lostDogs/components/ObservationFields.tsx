import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField, FormCard } from '@/components/form';
import { spacing } from '@/constants';
import { PointField } from '@/features/map/components/PointField';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { MarkerImageName } from '@/services/device/map/markerImages';
import type { Coordinate } from '@/utils/mercator';

type ObservationFieldsProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  timeName: FieldPath<Values>;
  pointName: FieldPath<Values>;
  pointLabel: string;
  markerImage: MarkerImageName;
  /** Where the picker opens while the field is empty. */
  pickerCenter?: Coordinate;
};

/** The time and the map point of a report or a sighting. */
export function ObservationFields<Values extends FieldValues, Output>({
  control,
  timeName,
  pointName,
  pointLabel,
  ...pointFieldProps
}: ObservationFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const time = useController({ control, name: timeName });
  const point = useController({ control, name: pointName });
  const timeProps = { value: time.field.value, onChange: time.field.onChange };
  return (
    <FormCard title={t('lostDogs.form.whenAndWhere')}>
      <View style={styles.row}>
        <View style={styles.date}>
          <DateTimeField
            {...timeProps}
            mode="date"
            label={t('lostDogs.form.date')}
            maximumDate={currentTime}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField
            {...timeProps}
            mode="time"
            label={t('lostDogs.form.time')}
            error={time.fieldState.error?.message}
          />
        </View>
      </View>
      <PointField
        {...pointFieldProps}
        label={pointLabel}
        value={point.field.value}
        onChange={point.field.onChange}
        error={point.fieldState.error?.message}
      />
    </FormCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  date: { flexGrow: 3, flexBasis: 184 },
  time: { flexGrow: 2, flexBasis: 112 },
});
