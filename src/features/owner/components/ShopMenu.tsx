import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common';
import { ActionSheet, showErrorToast, useConfirmDialog } from '@/components/modal';

import { deleteClaim, type Shop } from '../queries';

/** The dashboard's "more" button, which withdraws the claim. */
export function ShopMenu({ shop: { claim, place } }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const [isOpen, setIsOpen] = useState(false);
  const kind = claim.status === 'approved' ? 'ownership' : 'claim';
  const label = t(`owner.withdrawal.${kind}.action`);

  async function withdrawClaim(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`owner.withdrawal.${kind}.title`),
      message: t(`owner.withdrawal.${kind}.message`),
      confirmLabel: t('owner.withdrawal.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteClaim(claim.id);
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('owner.dashboard.menu')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={place.name}
        actions={[
          { label, icon: 'exit-outline', isDestructive: true, onPress: () => void withdrawClaim() },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
