import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { Field, type FieldProps } from '@/components/form';
import type { MarkerImageName } from '@/services/device/map/markerImages';
import type { Coordinate } from '@/utils/mercator';

import { MapPreview } from './MapPreview';
import { PointPicker } from './PointPicker';

type PointFieldProps = FieldProps & {
  value: Coordinate | null | undefined;
  onChange: (coordinate: Coordinate) => void;
  markerImage?: MarkerImageName;
  /** Where the picker opens while there is no `value`. */
  pickerCenter?: Coordinate;
};

/** A form field that previews a point and opens `PointPicker` to change it. */
export function PointField({
  value,
  onChange,
  markerImage = 'point',
  pickerCenter,
  ...fieldProps
}: PointFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmCoordinate(coordinate: Coordinate): void {
    setIsPickerOpen(false);
    onChange(coordinate);
  }

  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      {value && (
        <MapPreview
          center={value}
          accessibilityLabel={label}
          markers={[{ ...value, id: 'point', image: markerImage, accessibilityLabel: label }]}
        />
      )}
      <Button
        label={t(value ? 'map.picker.change' : 'map.picker.choose')}
        icon="map-outline"
        variant="secondary"
        size="medium"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PointPicker
          title={label}
          initialCoordinate={value ?? pickerCenter}
          onConfirm={confirmCoordinate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
