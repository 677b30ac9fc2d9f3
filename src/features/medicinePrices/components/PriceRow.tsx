import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/components/common';
import { useConfirmedDeletion } from '@/components/modal/useConfirmedDeletion';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatKrw } from '@/utils/money';
import { formatDate } from '@/utils/seoulTime';

import { deletePrice, type MedicinePrice } from '../queries';

export function PriceRow({ price }: { price: MedicinePrice }): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  const title = t('medicinePrices.pack', {
    price: formatKrw(price.priceKrw),
    count: price.quantity,
  });
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label={t('medicinePrices.deleteOwn')}
      size={20}
      color="textSecondary"
      onPress={() =>
        confirmDeletion({
          title: t('medicinePrices.deleteTitle'),
          message: title,
          deleteItem: () => deletePrice(price.id),
        })
      }
    />
  );
  return (
    <ListRow
      icon="pill"
      tone={price.isAuthor ? 'cream' : 'primary'}
      title={title}
      description={joinMetadata(
        t('medicinePrices.perUnit', { price: formatKrw(price.priceKrw / price.quantity) }),
        t(`medicinePrices.prescription.${price.prescription ? 'needed' : 'notNeeded'}`),
        formatDate(price.createdAt),
      )}
      trailing={price.isAuthor ? deleteButton : undefined}
    />
  );
}
