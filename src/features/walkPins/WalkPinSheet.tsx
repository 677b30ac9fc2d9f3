import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '@/components/common';
import { Sheet } from '@/components/modal';
import { useConfirmedDeletion } from '@/components/modal/useConfirmedDeletion';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatDate, formatTime } from '@/utils/seoulTime';

import { deleteWalkPin, type WalkPin } from './queries';

/** Open while it is mounted. */
export function WalkPinSheet({
  pin,
  onClose,
}: {
  pin: WalkPin;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();

  function deletePin(): void {
    onClose();
    void confirmDeletion({
      title: t('walkPins.deleteTitle'),
      deleteItem: () => deleteWalkPin(pin.id),
    });
  }

  return (
    <Sheet isVisible title={t('walkPins.title')} onClose={onClose}>
      <ListRow
        icon="footsteps"
        tone="cream"
        title={joinMetadata(formatDate(pin.createdAt), formatTime(pin.createdAt))}
        description={t('walkPins.privacy')}
      />
      <Button
        label={t('walkPins.delete')}
        icon="trash-outline"
        variant="secondary"
        onPress={deletePin}
      />
    </Sheet>
  );
}
