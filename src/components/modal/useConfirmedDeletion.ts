import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from './ModalProvider';
import { showErrorToast } from './Toast';

type Deletion = { title: string; message?: string; deleteItem: () => Promise<unknown> };

/** Returns a function that asks first, then deletes, and shows a failure as a toast. */
export function useConfirmedDeletion(): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  return async ({ deleteItem, ...texts }) => {
    const confirmLabel = t('common.delete');
    if (!(await requestConfirmation({ ...texts, confirmLabel, isDestructive: true }))) return;
    try {
      await deleteItem();
    } catch (error) {
      showErrorToast(error);
    }
  };
}
