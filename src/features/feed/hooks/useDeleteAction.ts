import { useTranslation } from 'react-i18next';

import { showErrorToast, useConfirmDialog, type SheetAction } from '@/components/modal';

/** A menu action that asks `question`, then runs `deleteContent`. */
export function useDeleteAction(question: string, deleteContent: () => Promise<void>): SheetAction {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: question,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteContent().catch(showErrorToast);
  }

  return {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => void confirmDeletion(),
  };
}
