import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { Sheet } from '@/components/modal';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';
import { formatTime, getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [parts, setParts] = useState({ date: getSeoulDay(value), time: formatTime(value) });
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        data-testid="date-time-picker"
        type={mode}
        value={parts[mode]}
        min={minimumDate && getSeoulDay(minimumDate)}
        max={maximumDate && getSeoulDay(maximumDate)}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{ padding: 16, fontSize: 17 }}
      />
      <Button
        label={t('common.confirm')}
        isDisabled={!parts[mode]}
        onPress={() => onConfirm(new Date(parseSeoulDay(parts.date, parts.time)))}
      />
    </Sheet>
  );
}
