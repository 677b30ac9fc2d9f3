import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common';
import { showToast } from '@/components/modal';
import { PointPicker } from '@/features/map/components/PointPicker';
import { getErrorMessage } from '@/services/api/errors';
import type { Coordinate } from '@/utils/mercator';

import { createWalkPin } from './queries';

type WalkPinButtonProps = { mapCenter: Coordinate; onDropped: (coordinate: Coordinate) => void };

export function WalkPinButton({ mapCenter, onDropped }: WalkPinButtonProps): ReactElement {
  const { t } = useTranslation();
  // The id and the point of a pin stay until it is saved, so a retry creates one pin.
  const [unsavedPin, setUnsavedPin] = useState<Coordinate & { id: string }>();
  const [pickerPinId, setPickerPinId] = useState<string>();

  async function savePin(id: string, { lat, lon }: Coordinate): Promise<void> {
    setPickerPinId(undefined);
    try {
      await createWalkPin({ id, lat, lon });
      setUnsavedPin(undefined);
      onDropped({ lat, lon });
      showToast(t('walkPins.dropped'));
    } catch (error) {
      setUnsavedPin({ id, lat, lon });
      const action = { label: t('common.retry'), onPress: () => savePin(id, { lat, lon }) };
      showToast(getErrorMessage(error), { isError: true, action });
    }
  }

  return (
    <>
      <IconButton
        isFloating
        icon="footsteps"
        color="onCream"
        size={22}
        label={t('walkPins.drop')}
        onPress={() => setPickerPinId(unsavedPin?.id ?? randomUUID())}
      />
      {pickerPinId && (
        <PointPicker
          title={t('walkPins.drop')}
          initialCoordinate={unsavedPin ?? mapCenter}
          onConfirm={(coordinate) => savePin(pickerPinId, coordinate)}
          onCancel={() => {
            setPickerPinId(undefined);
            setUnsavedPin(undefined);
          }}
        />
      )}
    </>
  );
}
