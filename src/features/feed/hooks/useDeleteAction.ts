import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion, type SheetAction } from '@/components/modal';

/** A menu action that shows `title` in a confirmation, then runs `deleteItem`. */
export function useDeleteAction(title: string, deleteItem: () => Promise<void>): SheetAction {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();
  return {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => void confirmDeletion({ title, deleteItem }),
  };
}
